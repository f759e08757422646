/** Immutable updates of sorted arrays. A `diff` is `{ removed, added }`, both arrays of items. */

/** Above this number of changed items, one sort is cheaper than a splice for each. */
const MAX_SPLICE_COUNT = 200;

/** Returns a comparator that orders by `fieldName`, then by `id`. */
export function createComparator(fieldName) {
  return (first, second) => {
    if (first[fieldName] !== second[fieldName]) {
      return first[fieldName] < second[fieldName] ? -1 : 1;
    }
    return first.id < second.id ? -1 : Number(first.id > second.id);
  };
}

function findSortedIndex(list, item, compareItems) {
  let lowIndex = 0;
  let highIndex = list.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (compareItems(list[middleIndex], item) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function filterDiff({ removed, added }, isIncluded) {
  return { removed: removed.filter(isIncluded), added: added.filter(isIncluded) };
}

/** Returns `list` itself when `diff` is empty. */
export function updateSortedList(list, { removed, added }, compareItems) {
  const changeCount = removed.length + added.length;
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
 * Updates `groups`, a Map from each value of `keyName` to the sorted list of its items. Untouched
 * lists keep their identity, and empty ones are removed.
 */
export function updateSortedGroups(groups, diff, keyName, compareItems) {
  const diffsByKey = new Map();
  function getGroupDiff(key) {
    if (!diffsByKey.has(key)) {
      diffsByKey.set(key, { removed: [], added: [] });
    }
    return diffsByKey.get(key);
  }
  diff.removed.forEach((item) => getGroupDiff(item[keyName]).removed.push(item));
  diff.added.forEach((item) => getGroupDiff(item[keyName]).added.push(item));
  if (diffsByKey.size === 0) {
    return groups;
  }

  const nextGroups = new Map(groups);
  diffsByKey.forEach((groupDiff, key) => {
    const list = updateSortedList(groups.get(key) ?? [], groupDiff, compareItems);
    if (list.length > 0) {
      nextGroups.set(key, list);
    } else {
      nextGroups.delete(key);
    }
  });
  return nextGroups;
}
