import * as fc from 'fast-check';

import { EDITS } from './edits.js';
import { MILLISECONDS_PER_DAY } from '../../src/domain/dates.js';

const DEVICE_COUNT = 3;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const choice = fc.nat(23);
const choices = fc.array(choice, { minLength: 5, maxLength: 5 });
const editName = fc.constantFrom('createReservation', 'editReservation', ...Object.keys(EDITS));
const fault = fc.constantFrom('none', 'none', 'none', 'none', 'loss', 'duplicate', 'portal');
const clockErrorMs = fc.constantFrom(0, -5_000, 5_000, -MILLISECONDS_PER_DAY, MILLISECONDS_PER_DAY);

function buildStep(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const step = fc.oneof(
  buildStep(12, 'editRecord', { editName, choices }),
  buildStep(6, 'deliverMessages', { faults: fc.array(fault, { minLength: 1, maxLength: 6 }) }),
  buildStep(4, 'completeSync'),
  buildStep(3, 'scheduleCrash', { writeCount: fc.nat(6) }),
  buildStep(1, 'deliverDuplicate', { choice }),
  buildStep(1, 'discardRejection', { choice }),
  buildStep(1, 'expireAccessTokens'),
);

export const scenarioArbitrary = fc.record({
  clockErrorsMs: fc.array(clockErrorMs, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  pageSize: fc.constantFrom(100, 2),
  steps: fc.array(step, { maxLength: 150, size: 'max' }),
});
