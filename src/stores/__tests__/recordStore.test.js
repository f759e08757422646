import * as fc from 'fast-check';

import { buildPayment, buildReservation, buildUnit } from '../../../test/builders.js';
import { addDays } from '../../domain/dates.js';
import { mapEntities } from '../../domain/entities.js';
import { createRecordStore } from '../recordStore.js';

/** Applies `records` to `store` and returns its state. */
function applyRecords(store, entity, records) {
  const changedRecords = mapEntities(() => new Map());
  records.forEach((record) => changedRecords[entity].set(record.id, record));
  store.getState().applyChanges(changedRecords);
  return store.getState();
}

function listIds(records) {
  return records.map(({ id }) => id);
}

test('units sort by sortOrder, then id', () => {
  const { units } = applyRecords(createRecordStore(), 'unit', [
    buildUnit({ id: 'a', sortOrder: 10 }),
    buildUnit({ id: 'c', sortOrder: 2 }),
    buildUnit({ id: 'b', sortOrder: 2 }),
  ]);

  expect(listIds(units)).toEqual(['b', 'c', 'a']);
});

test('a cancelled reservation is listed but holds no nights in its unit', () => {
  const state = applyRecords(createRecordStore(), 'reservation', [
    buildReservation({ id: 'a', status: 'cancelled' }),
  ]);

  expect(listIds(state.reservations)).toEqual(['a']);
  expect(state.reservationsByUnitId.size).toBe(0);
});

test('deleted reservations are listed apart, newest first', () => {
  const state = applyRecords(createRecordStore(), 'reservation', [
    buildReservation({ id: 'a', deletedAt: '2031-05-01T10:00:00.000Z' }),
    buildReservation({ id: 'b', deletedAt: '2031-05-02T10:00:00.000Z' }),
  ]);

  expect(state.reservations).toEqual([]);
  expect(listIds(state.deletedReservations)).toEqual(['b', 'a']);
});

test('payments are grouped by reservation and sorted by date', () => {
  const state = applyRecords(createRecordStore(), 'payment', [
    buildPayment({ id: 'a', reservationId: 'r', paymentDate: '2031-06-10' }),
    buildPayment({ id: 'b', reservationId: 'r', paymentDate: '2031-06-01' }),
  ]);

  expect(listIds(state.paymentsByReservationId.get('r'))).toEqual(['b', 'a']);
});

test('a new payment does not copy the index of all payments', () => {
  const store = createRecordStore();
  const before = applyRecords(store, 'payment', [buildPayment()]);

  const after = applyRecords(store, 'payment', [buildPayment()]);

  expect(after.paymentsByReservationId).toBe(before.paymentsByReservationId);
});

test('a change in one unit keeps the identity of another unit’s list', () => {
  const store = createRecordStore();
  const before = applyRecords(store, 'reservation', [buildReservation({ unitId: 'loft' })]);

  const after = applyRecords(store, 'reservation', [buildReservation({ unitId: 'villa' })]);

  expect(after.reservationsByUnitId.get('loft')).toBe(before.reservationsByUnitId.get('loft'));
});

test('an equal copy of a record changes no state', () => {
  const store = createRecordStore();
  const reservation = buildReservation();
  const before = applyRecords(store, 'reservation', [reservation]);

  expect(applyRecords(store, 'reservation', [{ ...reservation }])).toBe(before);
});

test('settings keep their identity when only their timestamp changes', () => {
  const store = createRecordStore();
  const record = { id: 'settings', theme: 'dark', updatedAt: '2031-05-01T10:00:00.000Z' };
  const before = applyRecords(store, 'settings', [record]);

  const after = applyRecords(store, 'settings', [{ ...record, updatedAt: '2031-05-02T10:00:00Z' }]);

  expect(after.settings).toBe(before.settings);
});

test('small and large batches give the same lists as one batch of all records', () => {
  const reservation = fc
    .record({
      id: fc.nat(299).map(String),
      unitId: fc.constantFrom('loft', 'villa'),
      checkIn: fc.nat(9).map((dayCount) => addDays('2031-06-01', dayCount)),
      status: fc.constantFrom('confirmed', 'cancelled'),
    })
    .map(buildReservation);
  const batch = fc.array(reservation, { maxLength: 400, size: 'max' });
  const selectLists = ({ reservations, reservationsByUnitId }) =>
    [reservations, reservationsByUnitId.get('loft') ?? []].map(listIds);

  fc.assert(
    fc.property(fc.array(batch, { minLength: 3, maxLength: 3 }), (batches) => {
      const store = createRecordStore();
      batches.forEach((records) => applyRecords(store, 'reservation', records));

      const expectedState = applyRecords(createRecordStore(), 'reservation', batches.flat());
      expect(selectLists(store.getState())).toEqual(selectLists(expectedState));
    }),
    { seed: 1, numRuns: 20 },
  );
});
