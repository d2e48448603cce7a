/** Socket errors, and PostgreSQL's classes for a lost connection, a shutdown and a full house. */
const CONNECTION_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|57P|53300)/;
/** The driver gives these no code. */
const CONNECTION_MESSAGE = /^Connection terminated|connection error|timeout exceeded|read timeout/;

export function isConnectionFailure({ code, message }: Error & { code?: string }): boolean {
  return CONNECTION_CODE.test(code ?? '') || CONNECTION_MESSAGE.test(message);
}

export const isTimeout = ({ message }: Error): boolean => message === 'Query read timeout';

/** The system's own words, which PostgreSQL and Node both pass on. */
const DISK_FULL = /no space left on device|quota exceeded|file too large/i;

export const whyDiskIsFull = ({ message }: Error): string | undefined =>
  DISK_FULL.exec(message)?.[0];
