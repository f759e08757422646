import { useReminderScheduling } from './hooks/useReminderScheduling.js';
import { useReminderTaps } from './hooks/useReminderTaps.js';

/** Mount it once navigation is ready, so that a tap that launched the app can open its screen. */
export default function ReminderEffects() {
  useReminderScheduling();
  useReminderTaps();
  return null;
}
