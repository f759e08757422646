/**
 * The owner's edits. Each takes the device and random `choices`, and resolves with the saved
 * `{ type, entity, record, otherRecordId }`, or with nothing when the device shows nothing to edit.
 * Few units and dates are used, and overlap is not checked first, so that conflicts are common.
 */
import { addDays } from '../../src/domain/dates.js';

const FIRST_DATE = '2031-06-01';
const STATUSES = ['confirmed', 'confirmed', 'tentative', 'cancelled'];

export function pickItem(items, choice) {
  return items[choice % items.length];
}

function buildNights([dayChoice, lengthChoice]) {
  const checkIn = addDays(FIRST_DATE, dayChoice % 8);
  return { checkIn, checkOut: addDays(checkIn, 1 + (lengthChoice % 3)) };
}

async function saveReservation(device, [unitChoice, ...nightChoices], fields) {
  const unit = pickItem(device.getRecords().units, unitChoice);
  const record =
    unit &&
    (await device.engine.recordActions.saveReservation({
      ...fields,
      ...buildNights(nightChoices),
      unitId: unit.id,
    }));
  return record && { type: 'put', entity: 'reservation', record };
}

async function saveUnit(device, id, [nameChoice, sortOrder]) {
  const fields = { id, name: `Room ${nameChoice % 5}`, color: '#0f766e', sortOrder };
  return {
    type: 'put',
    entity: 'unit',
    record: await device.engine.recordActions.saveUnit(fields),
  };
}

async function deleteRecord(entity, record, deleteById) {
  return record && { type: 'delete', entity, record: await deleteById(record.id) };
}

export const EDITS = {
  createReservation: (device, choices, label) =>
    saveReservation(device, choices, { guestName: label, adults: 2, nightlyFeeCents: 8000 }),

  /** Also restores a deleted reservation. */
  editReservation(device, [recordChoice, statusChoice, ...choices], label) {
    const { reservations, deletedReservations } = device.getRecords();
    const record = pickItem([...reservations, ...deletedReservations], recordChoice);
    const status = pickItem(STATUSES, statusChoice);
    return record && saveReservation(device, choices, { id: record.id, guestName: label, status });
  },

  correctRejection(device, [rejectionChoice, ...choices], label) {
    const rejections = device
      .listRejections()
      .filter(({ type, entity }) => type === 'put' && entity === 'reservation');
    const record = pickItem(rejections, rejectionChoice)?.record;
    return record && saveReservation(device, choices, { ...record, guestName: label });
  },

  deleteReservation: ({ engine, getRecords }, [choice]) =>
    deleteRecord(
      'reservation',
      pickItem(getRecords().reservations, choice),
      engine.recordActions.deleteReservation,
    ),

  async swapUnits({ engine, getRecords }, [firstChoice, secondChoice]) {
    const { reservations } = getRecords();
    const first = pickItem(reservations, firstChoice);
    const candidates = reservations.filter(({ unitId }) => unitId !== first.unitId);
    const second = pickItem(candidates, secondChoice);
    const record = second && (await engine.recordActions.swapReservationUnits(first.id, second.id));
    return record && { type: 'swap', entity: 'reservation', record, otherRecordId: second.id };
  },

  createUnit: (device, choices) => saveUnit(device, undefined, choices),

  renameUnit: (device, [unitChoice, ...choices]) =>
    saveUnit(device, pickItem(device.getRecords().units, unitChoice)?.id, choices),

  deleteUnit: ({ engine, getRecords }, [choice]) =>
    deleteRecord('unit', pickItem(getRecords().units, choice), engine.recordActions.deleteUnit),

  async createPayment({ engine, getRecords }, [recordChoice, amountChoice]) {
    const reservationId = pickItem(getRecords().reservations, recordChoice)?.id;
    const fields = { reservationId, amountCents: 1 + amountChoice, paymentDate: FIRST_DATE };
    const record = reservationId && (await engine.recordActions.savePayment(fields));
    return record && { type: 'put', entity: 'payment', record };
  },

  deletePayment({ engine, getRecords }, [choice]) {
    const payments = [...getRecords().paymentsByReservationId.values()].flat();
    return deleteRecord('payment', pickItem(payments, choice), engine.recordActions.deletePayment);
  },

  async updateSettings({ engine }, _choices, label) {
    const record = await engine.recordActions.updateSettings({ propertyName: label });
    return { type: 'put', entity: 'settings', record };
  },
};
