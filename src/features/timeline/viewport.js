import { replaceEqualDeep } from '@tanstack/react-query';

import { clamp, DAY_WIDTH, getDateAt, getDateX, getRangeWidth, ROW_HEIGHT } from './geometry.js';
import { widenRange } from './timelineRange.js';
import {
  advanceMountedRange,
  FOCUS_X,
  getFocusDate,
  getMountedRows,
  getRequiredRange,
  NO_OVERSCAN,
  OVERSCAN,
} from './windowing.js';

const SCROLL_IDLE_MS = 120;
/** Points per scroll event above which no name can be read, so labels need not follow. */
const FAST_SCROLL_DISTANCE = 12;

/**
 * Tracks the grid's two scroll views outside React, and keeps these fields of `store` current. Each
 * keeps its identity while unchanged.
 * - `range`: all dates of the grid.
 * - `mountedRange`, `mountedRows`: the dates and rows that have views.
 * - `focusDate`: the date whose month the toolbar names.
 * - `firstCellX`: the cell edge nearest to the left edge of the viewport; `null` in a fast scroll.
 * - `idleCellX`: the `firstCellX` at which scrolling last stopped.
 * - `isJumping`: whether the app, rather than the owner, scrolled last.
 * - `isAtTop`: whether the first row is at the top.
 */
export function createViewport(store, { periodRange: initialRange, date: initialDate, size }) {
  const scrollViews = { x: null, y: null };
  const offset = { x: 0, y: 0 };
  let periodRange = initialRange;
  let viewportSize = size;
  let contentHeight = 0;
  // The first render mounts only what is visible; the first layout event adds the rest.
  let overscan = NO_OVERSCAN;
  /** The target of the last programmatic scroll, until the owner scrolls. */
  let jumpX = null;
  let idleTimeoutId = null;
  /** -1 or 1 during a fast scroll, and otherwise 0. */
  let fastDirection = 0;

  const getRange = () => store.getState().range;
  const getTargetX = () => jumpX ?? offset.x;
  const getFirstCellX = () => Math.round(getTargetX() / DAY_WIDTH) * DAY_WIDTH;
  const clampX = (x, range) => clamp(x, 0, getRangeWidth(range) - viewportSize.width);
  const clampY = (y) => clamp(y, 0, contentHeight - viewportSize.height);

  function publishState(changes) {
    const state = { ...store.getState(), ...changes };
    const requiredRange = getRequiredRange(
      getTargetX(),
      viewportSize.width,
      overscan.x,
      state.range,
    );
    const nextState = {
      ...state,
      isJumping: jumpX !== null,
      isAtTop: offset.y < 1,
      firstCellX: fastDirection === 0 ? getFirstCellX() : null,
      mountedRange:
        jumpX === null ? advanceMountedRange(state, requiredRange, fastDirection) : requiredRange,
      mountedRows: getMountedRows(offset.y, viewportSize.height, overscan.y),
    };
    store.setState(replaceEqualDeep(store.getState(), nextState), true);
  }

  function handleScrollEnd() {
    fastDirection = 0;
    publishState({ idleCellX: getFirstCellX() });
  }

  /** Waits in two halves, because a single timer would also expire during one long render. */
  function restartIdleTimer() {
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(() => {
      idleTimeoutId = setTimeout(handleScrollEnd, SCROLL_IDLE_MS / 2);
    }, SCROLL_IDLE_MS / 2);
  }

  /** Animates only the last part of a long jump, where the dates are mounted. */
  function scrollToJumpTarget() {
    const animatedDistance = store.getState().isMotionEnabled ? OVERSCAN.x : 0;
    const startX = clamp(offset.x, jumpX - animatedDistance, jumpX + animatedDistance);
    scrollViews.x?.scrollTo({ x: startX, animated: false });
    scrollViews.x?.scrollTo({ x: jumpX, animated: true });
  }

  /** After a change of range, `restoreOffset` scrolls once the new content has rendered. */
  function jumpTo(x, range, focusDate) {
    const isSameRange = replaceEqualDeep(getRange(), range) === getRange();
    jumpX = clampX(x, range);
    publishState({ range, focusDate, idleCellX: getFirstCellX() });
    if (isSameRange) {
      scrollToJumpTarget();
    }
  }

  function showDate(date, baseRange = getRange()) {
    const range = widenRange(baseRange, date);
    jumpTo(getDateX(date, range) - FOCUS_X, range, date);
  }

  showDate(initialDate, periodRange);
  offset.x = jumpX;

  return {
    initialOffset: { ...offset },
    getOffset: () => ({ ...offset }),
    getSize: () => viewportSize,
    getVisibleRange: () => ({
      start: getDateAt(getTargetX(), getRange()),
      end: getDateAt(getTargetX() + viewportSize.width - 1, getRange()),
    }),

    /** Widens the range if it does not include `date`. */
    showDate: (date) => showDate(date),
    /** Also ends a widened range. */
    showToday: (today) => showDate(today, periodRange),

    showRow(rowIndex) {
      const rowY = rowIndex * ROW_HEIGHT;
      if (rowY < offset.y || rowY + ROW_HEIGHT > offset.y + viewportSize.height) {
        const y = clampY(rowY - (viewportSize.height - ROW_HEIGHT) / 2);
        scrollViews.y?.scrollTo({ y, animated: false });
      }
    },

    /** Returns the offset after clamping it to the content. */
    scrollToOffset({ x, y }) {
      const clampedOffset = { x: clampX(x, getRange()), y: clampY(y) };
      scrollViews.x?.scrollTo({ x: clampedOffset.x, animated: false });
      scrollViews.y?.scrollTo({ y: clampedOffset.y, animated: false });
      return clampedOffset;
    },

    /** Keeps the visible dates where they are. */
    setPeriodRange(nextPeriodRange) {
      const { range: previousRange, focusDate } = store.getState();
      periodRange = nextPeriodRange;
      const range = widenRange(periodRange, focusDate);
      jumpTo(getDateX(previousRange.start, range) + getTargetX(), range, focusDate);
    },

    restoreOffset() {
      scrollViews.x?.scrollTo({ x: getTargetX(), animated: false });
    },

    attachHorizontalScrollView(scrollView) {
      scrollViews.x = scrollView;
    },
    attachVerticalScrollView(scrollView) {
      scrollViews.y = scrollView;
    },
    setContentHeight(height) {
      contentHeight = height;
    },
    setSize(nextSize) {
      viewportSize = nextSize;
      overscan = OVERSCAN;
      publishState();
    },
    cancelJump() {
      jumpX = null;
    },

    handleHorizontalScroll({ nativeEvent }) {
      const { x } = nativeEvent.contentOffset;
      // Events of a fling can still arrive after the range has changed.
      if (Math.abs(nativeEvent.contentSize.width - getRangeWidth(getRange())) > DAY_WIDTH / 2) {
        return;
      }
      // A jump only approaches its target, so any other movement comes from the owner.
      if (jumpX !== null && Math.abs(x - jumpX) > Math.max(1, Math.abs(offset.x - jumpX))) {
        jumpX = null;
      }
      const isFast = jumpX === null && Math.abs(x - offset.x) > FAST_SCROLL_DISTANCE;
      fastDirection = isFast ? Math.sign(x - offset.x) : 0;
      offset.x = x;
      restartIdleTimer();
      publishState(
        jumpX === null && { focusDate: getFocusDate(x, viewportSize.width, getRange()) },
      );
    },

    handleVerticalScroll({ nativeEvent }) {
      offset.y = nativeEvent.contentOffset.y;
      publishState();
    },
  };
}
