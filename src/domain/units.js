/** Each colour has a contrast of at least 4.5:1 with white text. */
export const UNIT_COLORS = [
  { value: '#0f766e', label: 'Teal' },
  { value: '#2563eb', label: 'Blue' },
  { value: '#c2410c', label: 'Orange' },
  { value: '#7c3aed', label: 'Violet' },
  { value: '#db2777', label: 'Pink' },
  { value: '#4d7c0f', label: 'Olive' },
  { value: '#0369a1', label: 'Ocean' },
  { value: '#b45309', label: 'Amber' },
  { value: '#dc2626', label: 'Red' },
  { value: '#4f46e5', label: 'Indigo' },
  { value: '#15803d', label: 'Green' },
  { value: '#a21caf', label: 'Magenta' },
  { value: '#0e7490', label: 'Cyan' },
  { value: '#be123c', label: 'Rose' },
  { value: '#92400e', label: 'Brown' },
  { value: '#64748b', label: 'Slate' },
];

/** Values of the optional fields, for new records and for stored records that lack them. */
export const UNIT_DEFAULTS = { defaultNightlyFeeCents: null, maxGuestCount: null, deletedAt: null };

export const FREE_TIER_UNIT_COUNT = 2;

export function findLeastUsedColor(units) {
  const usageCounts = UNIT_COLORS.map(
    ({ value }) => units.filter((unit) => unit.color === value).length,
  );
  return UNIT_COLORS[usageCounts.indexOf(Math.min(...usageCounts))].value;
}

/** Compares trimmed names regardless of case. */
export function findUnitByName(units, name) {
  const normalizedName = name.trim().toLowerCase();
  return units.find((unit) => unit.name.toLowerCase() === normalizedName);
}

export function getNextSortOrder(units) {
  return Math.max(-1, ...units.map((unit) => unit.sortOrder)) + 1;
}

/** Returns "€80.00 a night · Sleeps 2", or the parts of it that `unit` has. */
export function describeUnitOffer({ defaultNightlyFeeCents, maxGuestCount }, { formatMoney }) {
  return [
    defaultNightlyFeeCents !== null && `${formatMoney(defaultNightlyFeeCents)} a night`,
    maxGuestCount !== null && `Sleeps\u00a0${maxGuestCount}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the ids of `units` after the one at `fromIndex` has moved to `toIndex`. */
export function listReorderedUnitIds(units, fromIndex, toIndex) {
  const unitIds = units.map((unit) => unit.id);
  const [movedId] = unitIds.splice(fromIndex, 1);
  unitIds.splice(toIndex, 0, movedId);
  return unitIds;
}
