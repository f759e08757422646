/**
 * Installs fake timers at `localTime` (`YYYY-MM-DDTHH:mm`). Time advances only when a test advances
 * it, which `waitFor`, `findBy` queries and `userEvent` also do.
 */
export function setSystemTime(localTime) {
  jest.useFakeTimers({ now: new Date(localTime) });
}
