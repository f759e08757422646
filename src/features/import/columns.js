export const FIELD_LABELS = {
  unitName: 'Unit',
  guestName: 'Guest',
  guestFirstName: 'First name',
  guestLastName: 'Last name',
  bookedBy: 'Booked by',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  nights: 'Nights',
  total: 'Total',
  nightlyFee: 'Nightly fee',
  paid: 'Paid',
  currency: 'Currency',
  status: 'Status',
  adults: 'Adults',
  children: 'Children',
  guestCount: 'Party size',
  roomCount: 'Number of rooms',
  bookingSource: 'Source',
  description: 'Description',
  guestPhone: 'Phone',
  guestEmail: 'Email',
};

/** Fields that are listed even when no column holds them. */
export const PRIMARY_FIELDS = ['unitName', 'guestName', 'checkIn', 'checkOut', 'total'];

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for the zero-based `columnIndex`: A to Z, then AA. */
function formatColumnLetters(columnIndex) {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex);
  return prefix + LETTERS[columnIndex % LETTERS.length];
}

export function getColumnLabel(column) {
  return column.header || `Column ${formatColumnLetters(column.index)}`;
}
