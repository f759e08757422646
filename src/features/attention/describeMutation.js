import { getReservationTitle } from '../../domain/reservations.js';

const RECORD_DESCRIBERS = {
  unit: (unit) => ({ title: unit.name, subtitle: 'Unit' }),
  reservation: (reservation, { formatter, unitsById }) => ({
    title: getReservationTitle(reservation),
    subtitle: [
      unitsById.get(reservation.unitId)?.name,
      formatter.formatDateRange(reservation.checkIn, reservation.checkOut),
    ]
      .filter(Boolean)
      .join(' · '),
  }),
  payment: ({ amountCents, paymentDate }, { formatter }) => ({
    title: `${amountCents < 0 ? 'Refund' : 'Payment'} of ${formatter.formatMoney(Math.abs(amountCents))}`,
    subtitle: formatter.formatDate(paymentDate),
  }),
  settings: () => ({ title: 'Settings' }),
};

/** Returns the `{ title, subtitle }` of `mutation`. `context` is `{ formatter, unitsById }`. */
export function describeMutation({ type, entity, record, otherRecord }, context) {
  if (type === 'swap') {
    const titles = [record, otherRecord].map(getReservationTitle);
    return { title: titles.join(' and '), subtitle: 'Swap of units' };
  }
  const { title, subtitle } = RECORD_DESCRIBERS[entity](record, context);
  return { title: type === 'delete' ? `Delete “${title}”` : title, subtitle };
}
