/** Sets the clock to `localTime` (`YYYY-MM-DDTHH:mm`), from where it keeps running. */
export function setSystemTime(localTime) {
  jest.useFakeTimers({ now: new Date(localTime), advanceTimers: true });
}
