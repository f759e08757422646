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
