import { PAYMENT_DEFAULTS } from './payments.js';
import { RESERVATION_DEFAULTS } from './reservations.js';
import { SETTINGS_DEFAULTS } from './settings.js';
import { UNIT_DEFAULTS } from './units.js';

/** The app's id for the owner's only settings record. */
export const SETTINGS_ID = 'settings';

export const DEFAULTS_BY_ENTITY = {
  settings: SETTINGS_DEFAULTS,
  unit: UNIT_DEFAULTS,
  calendarFeed: {},
  reservation: RESERVATION_DEFAULTS,
  payment: PAYMENT_DEFAULTS,
};

/** The synced record types, each after the ones that it refers to. */
export const ENTITIES = Object.keys(DEFAULTS_BY_ENTITY);

/** Returns an object with the value `createValue(entity)` for each entity. */
export function mapEntities(createValue) {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, createValue(entity)]));
}

const OPTIONAL_FIELD_NAMES = mapEntities((entity) => Object.keys(DEFAULTS_BY_ENTITY[entity]));

/** Returns `record` itself when it lacks no field: copying every record doubles the launch time. */
export function addMissingDefaults(entity, record) {
  for (const fieldName of OPTIONAL_FIELD_NAMES[entity]) {
    if (record[fieldName] === undefined) {
      return { ...DEFAULTS_BY_ENTITY[entity], ...record };
    }
  }
  return record;
}
