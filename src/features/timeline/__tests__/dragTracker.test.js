import { createDragTracker, getAutoScrollVelocity } from '../dragTracker.js';

test.each([
  ['in the middle', 140, 60, 0],
  ['held at an edge without moving', 278, 2, 0],
  ['moving away from the edge that it is at', 10, 9, 0],
  ['halfway into the far edge', 264, 60, 0.125],
  ['beyond the far edge', 320, 60, 0.5],
  ['at the near edge', 0, -60, -0.5],
])('auto-scroll velocity for a pointer %s', (_description, position, translation, expected) => {
  expect(getAutoScrollVelocity(position, 280, translation)).toBe(expected);
});

describe('a drag held at the bottom right corner', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function startDrag(axes) {
    const viewport = {
      getOffset: () => ({ x: 1000, y: 0 }),
      getSize: () => ({ width: 280, height: 480 }),
      scrollToOffset: ({ x, y }) => ({ x: Math.min(x, 1020), y: Math.min(y, 30) }),
    };
    const onMove = jest.fn();
    const tracker = createDragTracker(viewport, axes, () => ({ onMove, onEnd: jest.fn() }));
    tracker.startDrag({ x: 1100, y: 100 });
    tracker.moveDrag({ x: 180, y: 380 });
    return { tracker, onMove };
  }

  test.each([
    [['x', 'y'], { x: 1300, y: 510 }],
    [['y'], { x: 1280, y: 510 }],
  ])('scrolls along %j to the end of the content', (axes, expectedPoint) => {
    const { onMove } = startDrag(axes);

    jest.advanceTimersByTime(500);

    expect(onMove).toHaveBeenLastCalledWith(expectedPoint);
  });

  test('stops scrolling when it ends', () => {
    startDrag(['x', 'y']).tracker.endDrag(true);

    expect(jest.getTimerCount()).toBe(0);
  });
});
