import { createDateFormatter } from '../../domain/dateFormatter.js';
import { describeParty, isPriceMissing } from '../../domain/reservations.js';
import { getBalanceLine, getPaymentLine, listPriceLines } from '../../domain/statement.js';

const TEXTS_BY_STATUS = {
  confirmed: {
    title: 'Booking confirmation',
    tone: 'accent',
    statusText: 'Your stay is confirmed. We look forward to welcoming you.',
  },
  tentative: {
    title: 'Provisional booking',
    tone: 'warning',
    statusText: 'We are holding these dates for you. Please get in touch to confirm.',
  },
  cancelled: {
    title: 'Booking cancellation',
    tone: 'neutral',
    statusText: 'This booking has been cancelled. We hope to welcome you another time.',
  },
};

/** Returns the price and the payments as `{ title, lines, totalLine }`, where they are known. */
function listSections(reservation, payments, formatter) {
  if (isPriceMissing(reservation)) {
    return [];
  }
  const priceSection = {
    title: reservation.status === 'cancelled' ? 'Price before cancellation' : 'Price',
    lines: listPriceLines(reservation, formatter),
    totalLine: { label: 'Total', amountCents: reservation.totalCents },
  };
  const paymentSection = {
    title: 'Payments',
    lines: payments.map((payment) => getPaymentLine(payment, formatter)),
    totalLine: getBalanceLine(reservation, payments),
  };
  return payments.length > 0 ? [priceSection, paymentSection] : [priceSection];
}

/**
 * Returns the content that the preview, the message and the PDF share. It leaves out the
 * description, which holds the owner's private notes. Dates always have their year.
 */
export function buildConfirmation({ reservation, unit, payments, propertyName, today, formatter }) {
  const documentFormatter = {
    ...formatter,
    ...createDateFormatter({ languageTag: formatter.languageTag, currentYear: null }),
  };
  const { formatCount, formatDate, formatDateWithWeekday } = documentFormatter;
  return {
    ...TEXTS_BY_STATUS[reservation.status],
    propertyName,
    issueText: `Issued ${formatDate(today)}`,
    dates: [
      { label: 'Check-in', value: formatDateWithWeekday(reservation.checkIn) },
      { label: 'Check-out', value: formatDateWithWeekday(reservation.checkOut) },
    ],
    details: [
      { label: 'Guest', value: reservation.guestName },
      { label: 'Accommodation', value: unit?.name },
      { label: 'Party', value: describeParty(reservation, formatter) },
      { label: 'Length of stay', value: formatCount(reservation.nights, 'night') },
    ].filter(({ value }) => value),
    sections: listSections(reservation, payments, documentFormatter),
  };
}
