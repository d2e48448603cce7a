/**
 * `offline`: no connection, a timeout or a 5xx. `rejected`: a 4xx.
 * `malformed`: an answer that breaks the contract. `cancelled`: the caller gave up.
 */
export type FailureKind = 'offline' | 'rejected' | 'malformed' | 'cancelled';

export class ApiFailure extends Error {
  /** The server's address, where the user can act on it. */
  triedAddress?: string;

  constructor(
    readonly kind: FailureKind,
    message: string = kind,
    readonly status?: number,
  ) {
    super(message);
  }
}

function failureKind(error: unknown): FailureKind | null {
  return error instanceof ApiFailure ? error.kind : null;
}

export interface FailureText {
  title: string;
  detail: string;
  offline: boolean;
}

export function describeFailure(error: unknown): FailureText {
  if (failureKind(error) === 'offline') {
    const { triedAddress } = error as ApiFailure;
    const tried = triedAddress ? `No answer from ${triedAddress}. ` : '';
    return {
      title: "You're offline",
      detail: `${tried}Check your connection, then retry.`,
      offline: true,
    };
  }
  const detail =
    error instanceof ApiFailure && error.kind === 'rejected'
      ? error.message
      : "The server's answer could not be read. Retry in a moment.";
  return { title: 'Something went wrong', detail, offline: false };
}
