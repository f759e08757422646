/** Builds mutations, without `id` and `sequence`, from the owner's edits and a replica's state. */
import { countNights } from '../domain/dates.js';
import { DEFAULTS_BY_ENTITY, SETTINGS_ID } from '../domain/entities.js';
import { calculateTotalCents } from '../domain/reservations.js';
import { listMutationRecords } from '../stores/mutations.js';

/** The server stores these values for a block, whatever it is sent. */
const BLOCK_FIELDS = {
  guestName: '',
  guestPhone: '',
  guestEmail: '',
  nightlyFeeCents: 0,
  priceAdjustmentCents: 0,
  notifyCheckIn: false,
  notifyCheckOut: false,
};

/** Returns a timestamp later than every version of `recordIds` that this device knows. */
function calculateUpdatedAt(replica, entity, recordIds) {
  const versions = replica
    .listMutations()
    .flatMap(listMutationRecords)
    .filter(({ id }) => recordIds.includes(id))
    .concat(recordIds.flatMap((id) => replica.getServerRecord(entity, id) ?? []));
  const time = versions.reduce(
    (latestTime, { updatedAt }) => Math.max(latestTime, Date.parse(updatedAt) + 1),
    replica.getServerTime(),
  );
  return new Date(time).toISOString();
}

/** Returns the visible record or tombstone, or else the values of its rejected creation. */
function findCurrentRecord(replica, entity, id) {
  return (
    replica.getVisibleRecords().recordsById[entity].get(id) ??
    replica.listMutations().find(({ type, recordId }) => type === 'put' && recordId === id)?.record
  );
}

function getCurrentRecord(replica, entity, id) {
  const record = findCurrentRecord(replica, entity, id);
  if (!record) {
    throw new Error(`Record not found: entity=${entity} id=${id}`);
  }
  return record;
}

function deriveReservationFields(fields) {
  const reservation = fields.status === 'blocked' ? { ...fields, ...BLOCK_FIELDS } : fields;
  return {
    ...reservation,
    nights: countNights(reservation.checkIn, reservation.checkOut),
    totalCents: calculateTotalCents(reservation),
  };
}

function omitUndefinedFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

export function draftPut(replica, entity, fields) {
  const updatedAt = calculateUpdatedAt(replica, entity, [fields.id]);
  const record = {
    ...DEFAULTS_BY_ENTITY[entity],
    ownerId: replica.ownerId,
    createdAt: updatedAt,
    ...findCurrentRecord(replica, entity, fields.id),
    ...omitUndefinedFields(fields),
    updatedAt,
    deletedAt: null,
  };
  return {
    type: 'put',
    entity,
    record: entity === 'reservation' ? deriveReservationFields(record) : record,
  };
}

export function draftDelete(replica, entity, id) {
  const updatedAt = calculateUpdatedAt(replica, entity, [id]);
  const record = { ...getCurrentRecord(replica, entity, id), updatedAt, deletedAt: updatedAt };
  return { type: 'delete', entity, record };
}

export function draftSwap(replica, reservationIds) {
  const entity = 'reservation';
  const updatedAt = calculateUpdatedAt(replica, entity, reservationIds);
  const [first, second] = reservationIds.map((id) => getCurrentRecord(replica, entity, id));
  return {
    type: 'swap',
    entity,
    record: { ...first, unitId: second.unitId, updatedAt },
    otherRecord: { ...second, unitId: first.unitId, updatedAt },
  };
}

export function draftSettingsChange(replica, changedFields) {
  const updatedAt = calculateUpdatedAt(replica, 'settings', [SETTINGS_ID]);
  const record = { ...omitUndefinedFields(changedFields), id: SETTINGS_ID, updatedAt };
  return { type: 'put', entity: 'settings', record };
}

/** Returns a put for each of `unitIds` whose `sortOrder` differs from its index. */
export function draftUnitOrder(replica, unitIds) {
  const { unitsById } = replica.getVisibleRecords();
  return unitIds
    .map((id, sortOrder) => ({ id, sortOrder }))
    .filter(({ id, sortOrder }) => unitsById.has(id) && unitsById.get(id).sortOrder !== sortOrder)
    .map((fields) => draftPut(replica, 'unit', fields));
}
