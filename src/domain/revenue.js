/**
 * Sums `reservations`; pass the result of `listCheckInsInRange` for the revenue of a range.
 * Only confirmed reservations are revenue. Tentative ones are summed separately.
 */
export function summarizeRevenue(reservations) {
  const summary = {
    revenueCents: 0,
    reservationCount: 0,
    nightCount: 0,
    tentativeCents: 0,
    tentativeCount: 0,
  };
  for (const reservation of reservations) {
    if (reservation.status === 'confirmed') {
      summary.revenueCents += reservation.totalCents;
      summary.reservationCount += 1;
      summary.nightCount += reservation.nights;
    } else if (reservation.status === 'tentative') {
      summary.tentativeCents += reservation.totalCents;
      summary.tentativeCount += 1;
    }
  }
  return summary;
}
