/** Resolves when `work` has settled either way, or after `limitMs`. The work itself goes on. */
export function waitAtMost(limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      resolve();
    };
    const timer = setTimeout(finish, limitMs);
    work.then(finish, finish);
  });
}
