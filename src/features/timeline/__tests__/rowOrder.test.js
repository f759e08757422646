import { getPreviewRowIndex } from '../rowOrder.js';

test.each([
  [null, [0, 1, 2, 3]],
  [{ fromIndex: 0, toIndex: 2 }, [2, 0, 1, 3]],
  [{ fromIndex: 3, toIndex: 1 }, [0, 2, 3, 1]],
])('with the drag %j, four units show in rows %j', (unitDrag, expectedRowIndexes) => {
  expect([0, 1, 2, 3].map((unitIndex) => getPreviewRowIndex(unitIndex, unitDrag))).toEqual(
    expectedRowIndexes,
  );
});
