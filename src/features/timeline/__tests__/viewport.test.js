import { createStore } from 'zustand';

import { countNights } from '../../../domain/dates.js';
import { createViewport } from '../viewport.js';

/** 10 June is the 93rd date of the range, so the initial offset is 90 days of 40 points. */
function setUpViewport({ isMotionEnabled = true } = {}) {
  const store = createStore(() => ({ isMotionEnabled }));
  const size = { width: 280, height: 480 };
  const periodRange = { start: '2031-03-10', end: '2031-09-10' };
  const viewport = createViewport(store, { periodRange, date: '2031-06-10', size });
  const scrollTo = jest.fn();
  viewport.attachHorizontalScrollView({ scrollTo });
  const emitScroll = (x) =>
    viewport.handleHorizontalScroll({
      nativeEvent: { contentOffset: { x }, contentSize: { width: 7400 } },
    });
  return { getState: store.getState, viewport, size, scrollTo, emitScroll };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('today starts in the third column', () => {
  expect(setUpViewport().viewport.getVisibleRange()).toEqual({
    start: '2031-06-08',
    end: '2031-06-14',
  });
});

test('the first layout mounts dates beyond both edges', () => {
  const { getState, viewport, size } = setUpViewport();

  viewport.setSize(size);

  expect(getState().mountedRange).toEqual({ start: '2031-06-01', end: '2031-06-23' });
});

test('a date ten years away mounts as many dates as today does', () => {
  const { getState, viewport, size } = setUpViewport();
  viewport.setSize(size);

  viewport.showDate('2041-06-10');

  const { start, end } = getState().mountedRange;
  expect(countNights(start, end)).toBe(22);
});

test('a fast scroll mounts three more weeks ahead', () => {
  const { getState, viewport, size, emitScroll } = setUpViewport();
  viewport.setSize(size);

  emitScroll(3640);

  expect(getState().mountedRange).toEqual({ start: '2031-06-02', end: '2031-07-15' });
});

test('only rows near the viewport are mounted', () => {
  const { getState, viewport, size } = setUpViewport();
  viewport.setSize(size);

  viewport.handleVerticalScroll({ nativeEvent: { contentOffset: { y: 1200 } } });

  expect(getState().mountedRows).toEqual({ firstIndex: 18, lastIndex: 30 });
});

test('a scroll within a cell leaves the state identical', () => {
  const { getState, emitScroll } = setUpViewport();
  emitScroll(3605);
  const state = getState();

  emitScroll(3610);

  expect(getState()).toBe(state);
});

test.each([
  [0, '2031-03-10'],
  [-60, '2031-03-10'],
  [4440, '2031-07-01'],
  [7120, '2031-09-10'],
])('at offset %d the focus date is %s', (x, expectedDate) => {
  const { getState, emitScroll } = setUpViewport();

  emitScroll(x);

  expect(getState()).toMatchObject({ focusDate: expectedDate, isJumping: false });
});

test('idleCellX follows only once scrolling has stopped', () => {
  const { getState, emitScroll } = setUpViewport();

  emitScroll(4010);
  expect(getState().idleCellX).toBe(3600);
  jest.runAllTimers();

  expect(getState().idleCellX).toBe(4000);
});

test('firstCellX is null only while scrolling is fast', () => {
  const { getState, emitScroll } = setUpViewport();

  emitScroll(4005);
  expect(getState().firstCellX).toBeNull();
  emitScroll(4010);

  expect(getState().firstCellX).toBe(4000);
});

test('the scroll events of a jump keep its focus date', () => {
  const { getState, viewport, emitScroll } = setUpViewport();

  viewport.showDate('2031-06-20');
  emitScroll(3800);

  expect(getState()).toMatchObject({ focusDate: '2031-06-20', isJumping: true });
});

test.each([
  ['2031-06-15', true, 3600, 3800],
  ['2031-08-20', true, 6160, 6440],
  ['2031-08-20', false, 6440, 6440],
])(
  'a jump to %s with isMotionEnabled=%s animates from %d to %d',
  (date, isMotionEnabled, startX, endX) => {
    const { viewport, scrollTo } = setUpViewport({ isMotionEnabled });

    viewport.showDate(date);

    expect(scrollTo.mock.calls.flat()).toEqual([
      { x: startX, animated: false },
      { x: endX, animated: true },
    ]);
  },
);

test('a late scroll event from the previous range does not end a jump', () => {
  const { getState, viewport, emitScroll } = setUpViewport();

  viewport.showDate('2041-06-10');
  emitScroll(3500);

  expect(getState().focusDate).toBe('2041-06-10');
});

test('showToday ends a widened range', () => {
  const { getState, viewport } = setUpViewport();
  viewport.showDate('2041-06-10');

  viewport.showToday('2031-06-10');

  expect(getState().range).toEqual({ start: '2031-03-10', end: '2031-09-10' });
});

test('a period that advances at midnight keeps the visible dates', () => {
  const { viewport, emitScroll } = setUpViewport();
  emitScroll(4000);

  viewport.setPeriodRange({ start: '2031-03-11', end: '2031-09-11' });

  expect(viewport.getVisibleRange()).toEqual({ start: '2031-06-18', end: '2031-06-24' });
});
