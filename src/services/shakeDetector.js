import { Accelerometer } from 'expo-sensors';

const SAMPLE_INTERVAL_MS = 40;
const GRAVITY_SMOOTHING_FACTOR = 0.1;
/** Above 1 g, which is the most that the falling phase of a step or a drop can produce. */
const PEAK_THRESHOLD_G = 1.3;
/** An impact rings faster, and steps repeat more slowly, than a hand reverses direction. */
const MIN_PEAK_INTERVAL_MS = 60;
const MAX_PEAK_INTERVAL_MS = 300;
const REQUIRED_PEAK_COUNT = 4;
const COOLDOWN_MS = 1500;

function calculateDotProduct(first, second) {
  return first.reduce((sum, value, axis) => sum + value * second[axis], 0);
}

/** Returns a high-pass filter that removes gravity from successive `[x, y, z]` samples. */
function createGravityFilter() {
  let gravity;
  return (sample) => {
    gravity = (gravity ?? sample).map(
      (value, axis) => value + GRAVITY_SMOOTHING_FACTOR * (sample[axis] - value),
    );
    return sample.map((value, axis) => value - gravity[axis]);
  };
}

/** A shake is a sequence of acceleration peaks in alternating directions. */
function createSampleListener(onShake) {
  const removeGravity = createGravityFilter();
  let peaks = [];
  let cooldownEndMs = -Infinity;

  return ({ x, y, z, timestamp }) => {
    const timeMs = timestamp * 1000;
    const acceleration = removeGravity([x, y, z]);
    if (timeMs < cooldownEndMs || Math.hypot(...acceleration) < PEAK_THRESHOLD_G) return;

    const lastPeak = peaks.at(-1);
    if (!lastPeak || timeMs - lastPeak.timeMs > MAX_PEAK_INTERVAL_MS) {
      peaks = [{ timeMs, acceleration }];
    } else if (
      timeMs - lastPeak.timeMs >= MIN_PEAK_INTERVAL_MS &&
      calculateDotProduct(acceleration, lastPeak.acceleration) < 0
    ) {
      peaks.push({ timeMs, acceleration });
    }

    if (peaks.length === REQUIRED_PEAK_COUNT) {
      peaks = [];
      cooldownEndMs = timeMs + COOLDOWN_MS;
      onShake();
    }
  };
}

export const shakeDetector = {
  subscribe(onShake) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(createSampleListener(onShake));
    return () => subscription.remove();
  },
};
