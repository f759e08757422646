import { BOOKING_SOURCE_LABELS } from '../../domain/reservations.js';

const AIRBNB_STEPS = [
  'On Airbnb, open Calendar and choose the listing.',
  'Under Availability, find Connect calendars and choose to connect another website.',
];
const BOOKING_COM_STEPS = [
  'In the Booking.com extranet, open Rates & availability, then Sync calendars.',
  'Add a calendar connection for the room.',
];
const VRBO_STEP = 'On Vrbo, open the property’s Calendar, then Import & export.';

/**
 * Keyed by `bookingSource`. `exportSteps` lead to the platform's own address, and `importSteps` to
 * the field that takes Stayline's.
 */
export const PLATFORMS = {
  airbnb: {
    name: BOOKING_SOURCE_LABELS.airbnb,
    monogram: 'A',
    tone: 'danger',
    exportSteps: [...AIRBNB_STEPS, 'Copy the Airbnb calendar link.'],
    importSteps: [...AIRBNB_STEPS, 'Paste the address, name it Stayline and add the calendar.'],
  },
  bookingCom: {
    name: BOOKING_SOURCE_LABELS.bookingCom,
    monogram: 'B',
    tone: 'info',
    exportSteps: [...BOOKING_COM_STEPS, 'Skip to export and copy the link.'],
    importSteps: [...BOOKING_COM_STEPS, 'Paste the address and name it Stayline.'],
  },
  vrbo: {
    name: BOOKING_SOURCE_LABELS.vrbo,
    monogram: 'V',
    tone: 'accent',
    exportSteps: [VRBO_STEP, 'Choose to export your calendar, and copy the link.'],
    importSteps: [
      VRBO_STEP,
      'Choose to import a calendar, paste the address and name it Stayline.',
    ],
  },
  other: {
    name: 'Other calendar',
    tone: 'neutral',
    exportSteps: [
      'Open the calendar’s settings and look for “Export” or “iCal”.',
      'Copy the link. Google Calendar calls it “Secret address in iCal format”.',
    ],
    importSteps: [
      'Open the calendar’s settings and look for “Import”, “Subscribe” or “From URL”.',
      'Paste the address.',
    ],
  },
};

export function getFeedName({ bookingSource, host }) {
  return bookingSource === 'other' ? host : PLATFORMS[bookingSource].name;
}
