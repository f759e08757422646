/** Returns the index of the first of `sortedItems` for which `isBeforeTarget` is false. */
export function findLowerBound(sortedItems, isBeforeTarget) {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBeforeTarget(sortedItems[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}
