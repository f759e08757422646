import * as fc from 'fast-check';

import { runScenario } from '../runScenario.js';
import { scenarioArbitrary } from '../scenarios.js';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 3_000;

// The simulation has its own clock, and drains promises with the real `setImmediate`.
beforeEach(() => jest.useRealTimers());

test(
  'three faulty devices lose no edit, make no double booking and converge',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
      // Without this, fast-check favours very short scenarios in its first runs.
      unbiased: true,
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
