/** What the worker thread does for the server. */
export type Operation = 'runJob' | 'open' | 'connect' | 'query' | 'release' | 'end';

export interface Call {
  id: number;
  operation: Operation;
  values: unknown[];
}

/** What the server needs of an error to answer and log it. */
export type Failure = Error & { code?: string; statusCode?: number };

export type Reply = { id: number } & ({ result: unknown } | { failure: Failure });

/** The thread's last words. */
export interface Crash {
  reason: string;
}
