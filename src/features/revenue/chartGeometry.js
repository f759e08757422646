/** Angles are in turns (0 to 1), clockwise from 12 o'clock. Points are relative to the centre. */
const RADIANS_PER_TURN = 2 * Math.PI;
const SLICE_GAP_TURNS = 0.005;
const AXIS_STEP_MULTIPLES = [1, 2, 5, 10];
const MAX_AXIS_STEP_COUNT = 4;
const MIN_AXIS_STEP_CENTS = 100;

/** Returns those of `entries` with a positive `share`, each with its `startAngle` and `endAngle`. */
export function listSlices(entries) {
  let endAngle = 0;
  return entries
    .filter((entry) => entry.share > 0)
    .map((entry) => {
      const startAngle = endAngle;
      endAngle += entry.share;
      return { ...entry, startAngle, endAngle };
    });
}

/** Returns the slice in the direction of `point`, or `undefined` inside `holeRadius`. */
export function findSliceAtPoint(slices, { x, y }, holeRadius) {
  if (Math.hypot(x, y) < holeRadius) {
    return undefined;
  }
  const angle = (Math.atan2(x, -y) / RADIANS_PER_TURN + 1) % 1;
  return slices.findLast((slice) => slice.startAngle <= angle);
}

function formatPoint(angle, radius) {
  const radians = angle * RADIANS_PER_TURN;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

/** Returns the SVG path of `slice`. It has two arcs, because one cannot draw a full circle. */
export function buildSlicePath({ startAngle, endAngle, share }, radius) {
  const inset = share === 1 ? 0 : Math.min(SLICE_GAP_TURNS, share / 3) / 2;
  const arcCommand = `A ${radius} ${radius} 0 0 1`;
  return [
    `M ${formatPoint(startAngle + inset, radius)}`,
    `${arcCommand} ${formatPoint((startAngle + endAngle) / 2, radius)}`,
    `${arcCommand} ${formatPoint(endAngle - inset, radius)}`,
  ].join(' ');
}

/** Returns round, evenly spaced amounts from 0 to `maxCents` or just above it. */
export function listAxisTicks(maxCents) {
  const minStep = Math.max(MIN_AXIS_STEP_CENTS, maxCents / MAX_AXIS_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * AXIS_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= minStep);
  const stepCount = Math.max(1, Math.ceil(maxCents / step));
  return Array.from({ length: stepCount + 1 }, (_tick, index) => index * step);
}
