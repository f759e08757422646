function getReminderKey({ reservationId, kind, fireAt, title, body }) {
  return JSON.stringify([reservationId, kind, fireAt.getTime(), title, body]);
}

/** Returns the reservation ids of those `reminders` that `otherReminders` lacks. */
function listUnmatchedReservationIds(reminders, otherReminders) {
  const otherKeys = new Set(otherReminders.map(getReminderKey));
  return reminders
    .filter((reminder) => !otherKeys.has(getReminderKey(reminder)))
    .map((reminder) => reminder.reservationId);
}

/** Makes `scheduler` hold exactly `expectedReminders`, leaving unchanged reservations alone. */
export async function reconcileReminders(scheduler, expectedReminders) {
  const scheduledReminders = await scheduler.list();
  const changedReservationIds = new Set([
    ...listUnmatchedReservationIds(scheduledReminders, expectedReminders),
    ...listUnmatchedReservationIds(expectedReminders, scheduledReminders),
  ]);

  for (const reservationId of changedReservationIds) {
    await scheduler.cancel(reservationId);
  }
  for (const { reservationId, kind, fireAt, title, body } of expectedReminders) {
    if (changedReservationIds.has(reservationId)) {
      await scheduler.schedule(reservationId, kind, fireAt, { title, body });
    }
  }
}
