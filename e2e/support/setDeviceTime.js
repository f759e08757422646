/** Runs in the page, before the bundle. */
function installDateOffset(offsetMs) {
  const getSystemTime = Date.now;
  globalThis.Date = class extends Date {
    constructor(...args) {
      super(...(args.length > 0 ? args : [Date.now()]));
    }

    static now() {
      return getSystemTime() + offsetMs;
    }
  };
}

/**
 * Makes the clock of `context` run on from `time`. Playwright's own clock also replaces
 * `requestAnimationFrame` with a timer, and an element that is sliding in then passes as stable.
 */
export function setDeviceTime(context, time) {
  return context.addInitScript(installDateOffset, time.getTime() - Date.now());
}
