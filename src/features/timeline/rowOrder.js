/** Returns the row that shows the unit at `unitIndex` while `unitDrag` is in progress. */
export function getPreviewRowIndex(unitIndex, unitDrag) {
  if (!unitDrag) {
    return unitIndex;
  }
  const { fromIndex, toIndex } = unitDrag;
  if (unitIndex === fromIndex) {
    return toIndex;
  }
  if (unitIndex > fromIndex && unitIndex <= toIndex) {
    return unitIndex - 1;
  }
  return unitIndex < fromIndex && unitIndex >= toIndex ? unitIndex + 1 : unitIndex;
}
