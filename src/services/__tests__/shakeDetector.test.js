import { Accelerometer } from 'expo-sensors';

import { shakeDetector } from '../shakeDetector.js';

jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const SAMPLES_PER_SECOND = 25;

/** Returns a synthetic trace. `getAcceleration` maps seconds to g, gravity included. */
function buildTrace(durationSeconds, getAcceleration) {
  return Array.from({ length: durationSeconds * SAMPLES_PER_SECOND }, (_, index) => {
    const timestamp = index / SAMPLES_PER_SECOND;
    return { x: 0, y: 0, z: -1, timestamp, ...getAcceleration(timestamp, index) };
  });
}

function calculateWave(amplitude, frequency, time) {
  return amplitude * Math.sin(2 * Math.PI * frequency * time);
}

function countShakes(trace) {
  const onShake = jest.fn();
  shakeDetector.subscribe(onShake);
  const [sampleListener] = Accelerometer.addListener.mock.lastCall;
  trace.forEach((sample) => sampleListener(sample));
  return onShake.mock.calls.length;
}

describe('synthetic traces', () => {
  test.each([
    ['a slow sideways shake', (time) => ({ x: calculateWave(2, 2.5, time) })],
    ['a fast sideways shake', (time) => ({ x: calculateWave(2.2, 6, time) })],
    ['a vertical shake', (time) => ({ z: -1 + calculateWave(2, 4, time) })],
    [
      'a diagonal shake',
      (time) => ({ x: calculateWave(1.3, 4, time), y: calculateWave(1.3, 4, time) }),
    ],
  ])('one second of %s triggers once', (_, getAcceleration) => {
    expect(countShakes(buildTrace(1, getAcceleration))).toBe(1);
  });

  test.each([
    [
      'walking',
      (time) => ({
        x: calculateWave(0.3, 1, time),
        z: -1 + calculateWave(0.6, 2, time) + calculateWave(0.25, 4, time),
      }),
    ],
    ['running', (time) => ({ z: -Math.max(0, calculateWave(3.1, 2.8, time)) })],
    [
      'setting the phone down hard',
      (time, index) => ({ z: [-1, -0.6, -0.3, -4.2, 0.9, -2.6, 0.4, -1.3][index] ?? -1 }),
    ],
    ['turning the phone over', (time) => ({ z: time < 1 ? -1 : 1 })],
    ['a single flick', (time) => ({ x: time < 0.25 ? calculateWave(3, 4, time) : 0 })],
    ['swinging an arm', (time) => ({ x: calculateWave(1.8, 1, time) })],
  ])('%s does not trigger', (_, getAcceleration) => {
    expect(countShakes(buildTrace(30, getAcceleration))).toBe(0);
  });

  test('two shakes three seconds apart trigger twice', () => {
    const trace = buildTrace(5, (time) => ({ x: time % 4 < 1 ? calculateWave(2, 4, time) : 0 }));

    expect(countShakes(trace)).toBe(2);
  });
});

test('unsubscribing stops the accelerometer', () => {
  const subscription = { remove: jest.fn() };
  Accelerometer.addListener.mockReturnValue(subscription);
  const unsubscribe = shakeDetector.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
