/** Updates of sorted arrays. A `diff` is `{ removed, added }`, both arrays of items. */
import { findLowerBound } from '../domain/binarySearch.js';

/** Above this number of changed items, one sort is cheaper than a splice for each. */
const MAX_SPLICE_COUNT = 200;

/** Returns a comparator that orders by `fieldName`, then by `id`. */
export function createComparator(fieldName) {
  return (first, second) => {
    const firstValue = first[fieldName];
    const secondValue = second[fieldName];
    if (firstValue !== secondValue) {
      return firstValue < secondValue ? -1 : 1;
    }
    return first.id < second.id ? -1 : Number(first.id > second.id);
  };
}

function findSortedIndex(list, item, compareItems) {
  return findLowerBound(list, (other) => compareItems(other, item) < 0);
}

export function countChanges({ removed, added }) {
  return removed.length + added.length;
}

export function filterDiff({ removed, added }, isIncluded) {
  return { removed: removed.filter(isIncluded), added: added.filter(isIncluded) };
}

/** Returns `list` itself when `diff` is empty. */
export function updateSortedList(list, { removed, added }, compareItems) {
  const changeCount = countChanges({ removed, added });
  if (changeCount === 0) {
    return list;
  }
  if (changeCount > MAX_SPLICE_COUNT) {
    const removedItems = new Set(removed);
    return list
      .filter((item) => !removedItems.has(item))
      .concat(added)
      .sort(compareItems);
  }
  const nextList = list.slice();
  removed.forEach((item) => nextList.splice(findSortedIndex(nextList, item, compareItems), 1));
  added.forEach((item) => nextList.splice(findSortedIndex(nextList, item, compareItems), 0, item));
  return nextList;
}

/**
 * Applies `diff` in place to `groups`, a Map from each value of `keyName` to the sorted list of its
 * items. Changed lists are replaced, untouched ones keep their identity, and empty ones are removed.
 */
export function mutateSortedGroups(groups, diff, keyName, compareItems) {
  const diffsByKey = new Map();
  function getGroupDiff(key) {
    if (!diffsByKey.has(key)) {
      diffsByKey.set(key, { removed: [], added: [] });
    }
    return diffsByKey.get(key);
  }
  diff.removed.forEach((item) => getGroupDiff(item[keyName]).removed.push(item));
  diff.added.forEach((item) => getGroupDiff(item[keyName]).added.push(item));

  diffsByKey.forEach((groupDiff, key) => {
    const list = updateSortedList(groups.get(key) ?? [], groupDiff, compareItems);
    if (list.length > 0) {
      groups.set(key, list);
    } else {
      groups.delete(key);
    }
  });
}

/** Like `mutateSortedGroups`, on a copy. Returns `groups` itself when `diff` is empty. */
export function updateSortedGroups(groups, diff, keyName, compareItems) {
  if (countChanges(diff) === 0) {
    return groups;
  }
  const nextGroups = new Map(groups);
  mutateSortedGroups(nextGroups, diff, keyName, compareItems);
  return nextGroups;
}
