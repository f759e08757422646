import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_KINDS } from '../domain/reminders.js';

const CHANNEL_ID = 'reminders';

/** Scheduling with an identifier that is in use replaces that notification. */
function getSystemId(reservationId, kind) {
  return `${reservationId}:${kind}`;
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Check-in and check-out reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 and later report the status `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  // Android 13 shows the prompt only after a channel exists.
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status;
}

async function schedule(reservationId, kind, fireAt, { title, body }) {
  if (fireAt.getTime() <= Date.now()) return 'skipped';
  if ((await getPermission()) !== 'granted') return 'denied';
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: getSystemId(reservationId, kind),
    // iOS lists a date trigger as a relative interval, so `data` carries the absolute time.
    content: {
      title,
      body,
      sound: true,
      data: { reservationId, kind, fireAt: fireAt.toISOString() },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
  return 'scheduled';
}

async function cancel(reservationId) {
  for (const { kind } of REMINDER_KINDS) {
    await Notifications.cancelScheduledNotificationAsync(getSystemId(reservationId, kind));
  }
}

async function list() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content: { title, body, data } }) => ({
    reservationId: data.reservationId,
    kind: data.kind,
    fireAt: new Date(data.fireAt),
    systemId: identifier,
    title,
    body,
  }));
}

/** A force stop clears an Android app's alarms, but expo-notifications keeps listing them. */
async function restoreAndroidAlarms() {
  if (Platform.OS !== 'android') return;
  for (const { reservationId, kind, fireAt, title, body } of await list()) {
    await schedule(reservationId, kind, fireAt, { title, body });
  }
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data.reservationId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The tap that launched the app arrived before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createScheduler(crashReporter) {
  // Without a handler, a reminder that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const alarmRestoration = restoreAndroidAlarms().catch(crashReporter.captureError);

  return {
    schedule,
    // In the other order, the restoration could schedule a cancelled reminder again.
    cancel: (reservationId) => alarmRestoration.then(() => cancel(reservationId)),
    list,
    getPermission,
    requestPermission,
    subscribeToTaps,
  };
}
