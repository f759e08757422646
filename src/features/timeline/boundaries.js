import { getMonth, splitDate } from '../../domain/dates.js';

/** How long feedback for a boundary suppresses feedback for an equal or smaller one. */
const MIN_INTERVALS_MS = { day: 80, month: 250, year: 400 };

/** Returns the largest boundary between two different dates: `year`, `month` or `day`. */
export function getBoundaryKind(firstDate, secondDate) {
  if (splitDate(firstDate).year !== splitDate(secondDate).year) {
    return 'year';
  }
  return getMonth(firstDate) === getMonth(secondDate) ? 'day' : 'month';
}

/** Returns `shouldPlay(kind, timeMs)`, which limits the rate of feedback during a fling. */
export function createFeedbackLimiter() {
  let previous = { intervalMs: 0, timeMs: 0 };
  return function shouldPlay(kind, timeMs) {
    const intervalMs = MIN_INTERVALS_MS[kind];
    if (intervalMs <= previous.intervalMs && timeMs - previous.timeMs < previous.intervalMs) {
      return false;
    }
    previous = { intervalMs, timeMs };
    return true;
  };
}
