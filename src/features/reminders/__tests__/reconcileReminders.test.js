import { buildReservation, buildUnit } from '../../../../test/builders.js';
import { createFakeScheduler } from '../../../../test/fakes/createFakeScheduler.js';
import { addDays } from '../../../domain/dates.js';
import { listUpcomingReminders } from '../../../domain/reminders.js';
import { reconcileReminders } from '../reconcileReminders.js';

const unit = buildUnit({ name: 'Loft' });
let scheduler;

beforeEach(() => {
  scheduler = createFakeScheduler();
});

function buildRemindedReservation(fields) {
  return buildReservation({
    unitId: unit.id,
    notifyCheckIn: true,
    notifyCheckOut: true,
    ...fields,
  });
}

/** Returns 40 one-night reservations, on every second day from 2 June 2031. */
function buildFortyReservations() {
  return Array.from({ length: 40 }, (_value, index) =>
    buildRemindedReservation({
      checkIn: addDays('2031-06-02', 2 * index),
      checkOut: addDays('2031-06-03', 2 * index),
    }),
  );
}

function reconcileReservations(reservations, localTime = '2031-06-01T09:00') {
  const now = new Date(localTime);
  const unitsById = new Map([[unit.id, unit]]);
  scheduler.advanceClockTo(now);
  return reconcileReminders(scheduler, listUpcomingReminders({ reservations, unitsById, now }));
}

function listFireTimes() {
  return scheduler.reminders.map(({ fireAt }) => fireAt).sort((first, second) => first - second);
}

test('reminders fire at 14:00 on check-in and 12:00 on check-out', async () => {
  await reconcileReservations([buildRemindedReservation()]);

  expect(listFireTimes()).toEqual([new Date('2031-06-10T14:00'), new Date('2031-06-13T12:00')]);
});

test('a reminder names the guest and the unit', async () => {
  await reconcileReservations([buildRemindedReservation({ guestName: 'Ken Ito' })]);

  expect(scheduler.reminders[0]).toMatchObject({ title: 'Check-in today', body: 'Ken Ito · Loft' });
});

test('on the morning of check-out only that reminder remains', async () => {
  await reconcileReservations([buildRemindedReservation()], '2031-06-13T11:59');

  expect(listFireTimes()).toEqual([new Date('2031-06-13T12:00')]);
});

test('changed dates move the reminders', async () => {
  const reservation = buildRemindedReservation();
  await reconcileReservations([reservation]);

  await reconcileReservations([{ ...reservation, checkOut: '2031-06-15' }]);

  expect(listFireTimes()).toEqual([new Date('2031-06-10T14:00'), new Date('2031-06-15T12:00')]);
});

test('a reminder scheduled in another time zone moves to the local hour', async () => {
  const reservation = buildRemindedReservation({ notifyCheckOut: false });
  await reconcileReservations([reservation]);
  scheduler.reminders[0].fireAt = new Date('2031-06-10T08:00');

  await reconcileReservations([reservation]);

  expect(listFireTimes()).toEqual([new Date('2031-06-10T14:00')]);
});

test('cancelling a reservation removes its reminders', async () => {
  const reservation = buildRemindedReservation();
  await reconcileReservations([reservation]);

  await reconcileReservations([{ ...reservation, status: 'cancelled' }]);

  expect(scheduler.reminders).toEqual([]);
});

test('unchanged reminders are not scheduled again', async () => {
  const reservations = [buildRemindedReservation()];
  await reconcileReservations(reservations);
  const scheduleSpy = jest.spyOn(scheduler, 'schedule');

  await reconcileReservations(reservations);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('of 80 reminders the 60 earliest are scheduled', async () => {
  await reconcileReservations(buildFortyReservations());

  expect(listFireTimes()).toHaveLength(60);
  expect(listFireTimes().at(-1)).toEqual(new Date('2031-07-31T12:00'));
});

test('later reminders follow as earlier ones fire', async () => {
  const reservations = buildFortyReservations();
  await reconcileReservations(reservations);

  await reconcileReservations(reservations, '2031-06-22T09:00');

  expect(listFireTimes()).toHaveLength(60);
  expect(listFireTimes().at(-1)).toEqual(new Date('2031-08-20T12:00'));
});
