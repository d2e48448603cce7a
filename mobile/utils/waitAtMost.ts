/** The result of `work`, or null if it fails or takes over `limitMs`. The work itself goes on. */
export function waitAtMost<Result>(limitMs: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const finish = (result: Result | null): void => {
      clearTimeout(timer);
      resolve(result);
    };
    const timer = setTimeout(() => finish(null), limitMs);
    work.then(finish, () => finish(null));
  });
}
