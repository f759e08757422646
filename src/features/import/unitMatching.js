/**
 * A `label` is a unit's name as the file spells it, or `''` in a row without one. The owner's
 * `choices` refer to units by name, so they stay valid once a new unit exists.
 */
import { MAX_UNIT_NAME_LENGTH } from '../../domain/limits.js';
import { normalizeSearchText } from '../../domain/text.js';
import { findLeastUsedColor, findUnitByName, getNextSortOrder } from '../../domain/units.js';

/** Vrbo appends listing numbers: `Pine Cabin (100 - 90000001)`. */
const LISTING_NUMBER_SUFFIX = /\s*\([^()]*\d{5,}\)$/;

/** `nameByLabel` holds `null` for a label whose rows are left out. */
export const INITIAL_CHOICES = { nameByLabel: new Map(), namesByRowNumber: new Map() };

export function getRoomCount(row) {
  return row.roomCount || 1;
}

function listRowLabels(row) {
  const text = row.unitName ?? '';
  return getRoomCount(row) > 1 ? text.split(',').map((label) => label.trim()) : [text];
}

/** Returns the number of readable rows for each label, in the order of the file. */
export function countRowsByLabel(rows) {
  const rowCounts = new Map();
  for (const label of rows.filter((row) => !row.problem).flatMap(listRowLabels)) {
    rowCounts.set(label, (rowCounts.get(label) ?? 0) + 1);
  }
  return rowCounts;
}

function suggestUnitName(label, units, importedUnitId) {
  const name = label.replace(LISTING_NUMBER_SUFFIX, '') || label;
  const searchText = normalizeSearchText(name);
  const match =
    findUnitByName(units, label) ??
    units.find((unit) => !unit.isNew && normalizeSearchText(unit.name) === searchText) ??
    units.find((unit) => unit.id === importedUnitId);
  if (match) {
    return match.name;
  }
  // Labels that differ only in the removed part must not become one new unit.
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const characters = [...name].slice(0, MAX_UNIT_NAME_LENGTH - suffix.length);
    const candidate = characters.join('').trim() + suffix;
    if (!findUnitByName(units, candidate)?.isNew) {
      return candidate;
    }
  }
}

/**
 * Returns `units` (the existing ones, then drafts with `isNew`), a `{ label, rowCount, unit }` in
 * `matches` for each label, and `listRowUnits(row)`. A match's `unit` is `null` when its rows are
 * left out, and `undefined` until the owner has chosen one for rows without a label.
 */
export function matchUnits(rows, existingUnits, choices) {
  const units = [...existingUnits];
  const importedUnitIds = new Map(
    rows.filter((row) => row.importedUnitId).map((row) => [row.unitName, row.importedUnitId]),
  );

  function getOrAddUnit(name) {
    if (!findUnitByName(units, name)) {
      const fields = { name, color: findLeastUsedColor(units), sortOrder: getNextSortOrder(units) };
      units.push({ ...fields, id: `new:${name}`, isNew: true });
    }
    return findUnitByName(units, name);
  }

  const matches = [...countRowsByLabel(rows)].map(([label, rowCount]) => {
    const isSuggested = label !== '' && !choices.nameByLabel.has(label);
    const name = isSuggested
      ? suggestUnitName(label, units, importedUnitIds.get(label))
      : choices.nameByLabel.get(label);
    return { label, rowCount, unit: name && getOrAddUnit(name) };
  });
  const unitsByLabel = new Map(matches.map(({ label, unit }) => [label, unit]));
  const unitsByRowNumber = new Map(
    [...choices.namesByRowNumber].map(([rowNumber, names]) => [rowNumber, names.map(getOrAddUnit)]),
  );

  function listRowUnits(row) {
    const rowUnits =
      unitsByRowNumber.get(row.rowNumber) ??
      listRowLabels(row).map((label) => unitsByLabel.get(label));
    return [...new Set(rowUnits)].filter(Boolean).slice(0, getRoomCount(row));
  }

  return { units, matches, listRowUnits };
}

/** A cancelled reservation holds no nights, so any of its units is enough. */
export function needsMoreUnits(row, rowUnits) {
  return row.status !== 'cancelled' && rowUnits.length < getRoomCount(row);
}
