import { createListenerSet } from './createListenerSet.js';

/**
 * Scheduler over an array of reminders. `permission` is the current system state, and
 * `permissionResponse` is the state after a prompt, which appears only while undetermined.
 */
export function createFakeScheduler({
  permission = 'granted',
  permissionResponse = 'granted',
} = {}) {
  const tapListeners = createListenerSet();
  let clockOffsetMs = 0;

  const isDue = (fireAt) => fireAt.getTime() <= Date.now() + clockOffsetMs;

  const scheduler = {
    permission,
    permissionResponse,
    permissionRequestCount: 0,
    reminders: [],
    async schedule(reservationId, kind, fireAt, { title, body }) {
      if (isDue(fireAt)) return 'skipped';
      if (scheduler.permission !== 'granted') return 'denied';
      const systemId = `${reservationId}:${kind}`;
      scheduler.reminders = [
        ...scheduler.reminders.filter((reminder) => reminder.systemId !== systemId),
        { reservationId, kind, fireAt, systemId, title, body },
      ];
      return 'scheduled';
    },
    async cancel(reservationId) {
      scheduler.reminders = scheduler.reminders.filter(
        (reminder) => reminder.reservationId !== reservationId,
      );
    },
    list: async () => [...scheduler.reminders],
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      scheduler.permissionRequestCount += 1;
      if (scheduler.permission === 'undetermined') {
        scheduler.permission = scheduler.permissionResponse;
      }
      return scheduler.permission;
    },
    subscribeToTaps: tapListeners.subscribe,
    emitTap: tapListeners.emit,
    /** Moves the scheduler's clock to `time` (a Date) and removes the reminders due by then. */
    advanceClockTo(time) {
      clockOffsetMs = time.getTime() - Date.now();
      scheduler.reminders = scheduler.reminders.filter(({ fireAt }) => !isDue(fireAt));
    },
  };
  return scheduler;
}
