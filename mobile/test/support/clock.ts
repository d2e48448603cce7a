const realNow = Date.now;

/** Sets the phone's clock off from the server's, until the test ends. */
export function shiftPhoneClock(ms: number) {
  Date.now = () => realNow() + ms;
}

afterEach(() => {
  Date.now = realNow;
});
