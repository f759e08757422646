import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createFakeCrashReporter } from '../../../test/fakes/deviceFakes.js';
import { createScheduler } from '../scheduler.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_AT = new Date('2131-06-10T14:00:00Z');
const CONTENT = { title: 'Check-in today', body: 'Marta Silva, Garden Villa' };
const TAP_RESPONSE = { notification: { request: { content: { data: { reservationId: 'r1' } } } } };
const crashReporter = createFakeCrashReporter();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

describe('schedule', () => {
  test('sets a date trigger on the reminders channel', async () => {
    const result = await createScheduler(crashReporter).schedule('r1', 'checkIn', FIRE_AT, CONTENT);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(result).toBe('scheduled');
    expect(trigger).toEqual({ type: 'date', date: FIRE_AT, channelId: 'reminders' });
  });

  test('skips a time in the past', async () => {
    const result = await createScheduler(crashReporter).schedule(
      'r1',
      'checkIn',
      new Date(0),
      CONTENT,
    );

    expect(result).toBe('skipped');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('returns denied without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    const result = await createScheduler(crashReporter).schedule('r1', 'checkIn', FIRE_AT, CONTENT);

    expect(result).toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('list returns the scheduled time although iOS reports an interval trigger', async () => {
  const scheduler = createScheduler(crashReporter);
  await scheduler.schedule('r1', 'checkIn', FIRE_AT, CONTENT);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 3600 } },
  ]);

  expect(await scheduler.list()).toEqual([
    { reservationId: 'r1', kind: 'checkIn', fireAt: FIRE_AT, systemId: 'r1:checkIn', ...CONTENT },
  ]);
});

test('cancel removes both reminders of the reservation', async () => {
  await createScheduler(crashReporter).cancel('r1');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['r1:checkIn'],
    ['r1:checkOut'],
  ]);
});

describe('at launch on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const data = { reservationId: 'r1', kind: 'checkIn', fireAt: FIRE_AT.toISOString() };
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'r1:checkIn', content: { ...CONTENT, data } },
    ]);
  });

  test('listed reminders are scheduled again, because a force stop clears their alarms', async () => {
    createScheduler(crashReporter);
    await jest.runAllTimersAsync();

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ identifier: 'r1:checkIn', content: CONTENT, trigger: { date: FIRE_AT } }],
    ]);
  });

  test('a cancelled reminder stays cancelled', async () => {
    const scheduledIds = new Set();
    Notifications.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
      scheduledIds.add(identifier),
    );
    Notifications.cancelScheduledNotificationAsync.mockImplementation((identifier) =>
      scheduledIds.delete(identifier),
    );

    await createScheduler(crashReporter).cancel('r1');
    await jest.runAllTimersAsync();

    expect([...scheduledIds]).toEqual([]);
  });
});

test.each([
  ['iOS before the prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['Android 13 before the prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['a device with notifications off', 'denied', { status: 'denied', canAskAgain: false }],
  ['a device with notifications on', 'granted', { status: 'granted', canAskAgain: true }],
])('the permission on %s is %s', async (_, expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createScheduler(crashReporter).getPermission()).toBe(expectedPermission);
});

test('requestPermission creates the channel that Android needs for its prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.lastCall ? 'granted' : 'denied',
  }));

  expect(await createScheduler(crashReporter).requestPermission()).toBe('granted');
});

test('a reminder that fires in the foreground is shown', async () => {
  createScheduler(crashReporter);

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('subscribeToTaps', () => {
  test('reports a tap while the app is running', () => {
    const listener = jest.fn();
    createScheduler(crashReporter).subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([['r1']]);
  });

  test('reports the tap that launched the app to the first subscription only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const scheduler = createScheduler(crashReporter);
    const listener = jest.fn();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['r1']]);
  });
});
