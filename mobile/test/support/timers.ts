// A test ends the app in the middle of its work, and the deadlines that the app had set (2 to 25
// seconds) would keep Jest's worker alive. So a file's timers end with the file.

const started: ReturnType<typeof setTimeout>[] = [];
const startTimeout = setTimeout;

globalThis.setTimeout = Object.assign((...call: Parameters<typeof setTimeout>) => {
  const timer = startTimeout(...call);
  // Work that was under way can also set one after the file has ended.
  started.push(timer.unref());
  return timer;
}, startTimeout);

afterAll(() => started.forEach(clearTimeout));
