import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_HOLD_MS = 700;
const DEFAULT_STEP_COUNT = 10;
/** Chromium reports no `touchmove` within 15 pixels of the first contact. */
const TOUCH_SLOP = 16;

async function resolvePoint(target) {
  if (!('boundingBox' in target)) return target;
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** One finger, driven by real touch events. A target is `{x, y}` or the centre of a locator. */
export function createTouch(cdpSession) {
  let currentPoint;

  function dispatchTouch(type, point) {
    currentPoint = point;
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }

  async function hold(target, { holdMs = DEFAULT_HOLD_MS } = {}) {
    await dispatchTouch('touchStart', await resolvePoint(target));
    await sleep(holdMs);
  }

  async function moveTo(target, { stepCount = DEFAULT_STEP_COUNT } = {}) {
    const [start, end] = [currentPoint, await resolvePoint(target)];
    for (let step = 1; step <= stepCount; step += 1) {
      await dispatchTouch('touchMove', interpolatePoint(start, end, step / stepCount));
    }
  }

  const release = () => dispatchTouch('touchEnd');

  // `tap` and `startDrag` send two events at once, so a slow machine cannot turn them into a hold.
  async function tap(target) {
    await Promise.all([dispatchTouch('touchStart', await resolvePoint(target)), release()]);
  }

  async function startDrag(source, target, options) {
    const [start, end] = [await resolvePoint(source), await resolvePoint(target)];
    const slopFraction = Math.min(1, TOUCH_SLOP / Math.hypot(end.x - start.x, end.y - start.y));
    await Promise.all([
      dispatchTouch('touchStart', start),
      dispatchTouch('touchMove', interpolatePoint(start, end, slopFraction)),
    ]);
    await moveTo(end, options);
  }

  async function drag(source, target, options) {
    await startDrag(source, target, options);
    await release();
  }

  async function holdAndDrag(source, target, options) {
    const end = await resolvePoint(target);
    await hold(source, options);
    await moveTo(end, options);
    await release();
  }

  return { tap, drag, holdAndDrag, hold, startDrag, moveTo, release };
}
