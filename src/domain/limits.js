/** Limits that the server enforces too. */
export const MAX_UNIT_COUNT = 500;
export const MAX_RESERVATION_COUNT = 100_000;
export const MAX_UNIT_NAME_LENGTH = 40;
export const MAX_GUEST_NAME_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_PHONE_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PROPERTY_NAME_LENGTH = 80;
export const MAX_PERSON_COUNT = 99;
export const MAX_NIGHT_COUNT = 365;
export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2199-12-31';
