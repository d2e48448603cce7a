/** Socket errors, and PostgreSQL's classes for a lost connection, a shutdown and a full house. */
const CONNECTION_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|57P|53300)/;
/** The driver gives these no code. */
const CONNECTION_MESSAGE = /^Connection terminated|connection error|timeout exceeded|read timeout/;

export function isConnectionFailure({ code, message }: Error & { code?: string }): boolean {
  return CONNECTION_CODE.test(code ?? '') || CONNECTION_MESSAGE.test(message);
}
