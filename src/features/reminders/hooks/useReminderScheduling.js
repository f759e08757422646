import { useEffect, useState } from 'react';

import { useToday } from '../../../contexts/LocaleContext.jsx';
import { useServices } from '../../../contexts/ServicesContext.jsx';
import { listUpcomingReminders } from '../../../domain/reminders.js';
import { useReservations, useUnitsById } from '../../../hooks/useRecords.js';
import { useSession } from '../../../hooks/useSession.js';
import { subscribeToForeground } from '../../../utils/subscribeToForeground.js';
import { createTaskQueue } from '../../../utils/taskQueue.js';
import { reconcileReminders } from '../reconcileReminders.js';

/**
 * Reconciles the scheduler after each change of the records, each day and on foreground, which also
 * covers a change of time zone or permission. Signing out empties the records and so the scheduler;
 * an expired session keeps its reminders.
 */
export function useReminderScheduling() {
  const { scheduler, crashReporter } = useServices();
  const { expiredEmail } = useSession();
  const reservations = useReservations();
  const unitsById = useUnitsById();
  const today = useToday();
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    if (expiredEmail) {
      return undefined;
    }
    function enqueueReconciliation() {
      enqueueTask(() => {
        const reminders = listUpcomingReminders({ reservations, unitsById, now: new Date() });
        return reconcileReminders(scheduler, reminders);
      }).catch(crashReporter.captureError);
    }
    enqueueReconciliation();
    return subscribeToForeground(enqueueReconciliation);
  }, [scheduler, crashReporter, enqueueTask, expiredEmail, reservations, unitsById, today]);
}
