import { seedOwner } from '../../bench/support/seedOwner.js';
import { createTimelinePage } from '../pages/timelinePage.js';
import { registerOwner } from '../support/registerOwner.js';
import { captureScreen, expect, getDateFromToday, test } from '../support/screenshots.js';

/** Phone landscape has no room for the hint. */
async function dismissHint({ page }) {
  await page.getByTestId('timeline-dates').waitFor();
  const button = page.getByRole('button', { name: 'Got it' });
  if (await button.isVisible()) await button.click();
}

async function saveMonthImage(device, name) {
  const { page } = device;
  const title = await createTimelinePage(device).monthTitle.getAttribute('aria-label');
  await page.getByRole('button', { name: 'Screenshot' }).click();
  await captureScreen(page, 'timeline-month-picker');
  const downloadPromise = page.waitForEvent('download', { timeout: 120_000 });
  await page.getByRole('button', { name: title.split(',')[0], exact: true }).click();
  await (await downloadPromise).saveAs(`screenshots/${test.info().project.name}/${name}.png`);
}

test('sample guesthouse', async ({ openApp, owner }) => {
  const device = await openApp();
  const { page } = device;
  const timeline = createTimelinePage(device);
  await timeline.getBar('Amara Obi').waitFor();
  await captureScreen(page, 'timeline-hint');
  await dismissHint(device);
  await captureScreen(page, 'timeline');

  await timeline.monthTitle.click();
  await captureScreen(page, 'timeline-go-to-date');
  await page.getByRole('button', { name: 'Close' }).click();
  const nextYear = new Date().getFullYear() + 1;
  await timeline.goToDate(`${nextYear}-01-01`);
  await captureScreen(page, 'timeline-year-line');
  await page.getByRole('button', { name: 'Today', exact: true }).click();

  await owner.updateSettings({ timelineStyle: 'diagonal' });
  await captureScreen(page, 'timeline-parallelograms');
  await saveMonthImage(device, 'month-image-8-units');
});

test('gestures in progress', async ({ openApp }) => {
  const device = await openApp();
  const { page, touch } = device;
  const timeline = createTimelinePage(device);
  const getPoint = (unitName, dayOffset) =>
    timeline.getCellPoint(unitName, getDateFromToday(dayOffset));
  await dismissHint(device);

  async function captureAndCancel(name) {
    await captureScreen(page, name);
    await device.cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchCancel',
      touchPoints: [],
    });
  }

  async function captureHoldAndDrag(name, source, target) {
    await touch.hold(source);
    await touch.moveTo(target);
    await captureAndCancel(name);
  }

  const paolo = await getPoint('Bungalow 1', -1);
  const freeCell = await getPoint('Bungalow 1', 0);
  await captureHoldAndDrag('timeline-select', freeCell, await getPoint('Bungalow 1', 1));
  await captureHoldAndDrag(
    'timeline-move',
    { ...paolo, x: paolo.x - 20 },
    { x: paolo.x + 50, y: paolo.y - 10 },
  );
  await captureHoldAndDrag('timeline-resize', { ...paolo, x: paolo.x + 15 }, freeCell);
  await captureHoldAndDrag(
    'timeline-overlap',
    { ...paolo, x: paolo.x + 5 },
    { ...paolo, x: paolo.x + 110 },
  );
  await captureHoldAndDrag(
    'timeline-swap-rejected',
    await getPoint('Garden Villa', 2),
    await getPoint('Room 1', 2),
  );
  await captureHoldAndDrag(
    'timeline-reorder',
    timeline.getUnitCard('Bungalow 2'),
    timeline.getUnitCard('Loft'),
  );

  await timeline.rowScrollView.evaluate((scrollView) => scrollView.scroll({ top: 0 }));
  const cell = await getPoint('Sea View', -1);
  const { x } = await timeline.getUnitCard('Sea View').boundingBox();
  await touch.startDrag({ ...cell, x: x + 10 }, { ...cell, x: x + 110 });
  await captureAndCancel('timeline-swipe');
  await touch.startDrag(cell, { ...cell, y: cell.y + 120 });
  await captureAndCancel('timeline-pull');
});

test('no units, one unit, and long names in every status', async ({ openApp, server }) => {
  const owner = await registerOwner(server);
  const device = await openApp({ owner });
  const { page } = device;
  const timeline = createTimelinePage(device);
  const saveReservation = (unit, checkInOffset, checkOutOffset, fields) =>
    owner.saveReservation({
      unitId: unit.id,
      checkIn: getDateFromToday(checkInOffset),
      checkOut: getDateFromToday(checkOutOffset),
      ...fields,
    });
  await captureScreen(page, 'timeline-empty');

  const villa = await owner.saveUnit({ name: 'Garden Villa' });
  const reservation = await saveReservation(villa, -2, 2);
  await dismissHint(device);
  await captureScreen(page, 'timeline-1-unit');

  const suite = await owner.saveUnit({ name: 'The Old Olive Press Honeymoon Suite No 2' });
  const cabin = await owner.saveUnit({ name: 'Cabin' });
  const guestName = 'Maximiliana Featherstonehaugh-Cholmondeley';
  await saveReservation(suite, -20, 3, { guestName, nightlyFee: '99999.00' });
  await saveReservation(suite, 3, 4, { guestName: 'Ken Ito', nightlyFee: '1234567.00' });
  await saveReservation(cabin, -40, 1, { status: 'blocked', description: 'Roof repair' });
  await saveReservation(cabin, 1, 4, { guestName: 'Hana Sato', status: 'tentative' });
  await owner.insertRecords({
    units: [],
    payments: [],
    reservations: [
      {
        ...reservation,
        id: crypto.randomUUID(),
        guestName: 'Eva Horvat',
        bookingSource: 'airbnb',
        hasConflict: true,
        checkIn: getDateFromToday(0),
        checkOut: getDateFromToday(4),
      },
    ],
  });
  await owner.updateSettings({ timelineStyle: 'rect' });
  await expect(timeline.getBar('double booked')).toHaveCount(2);
  await captureScreen(page, 'timeline-statuses');
  await owner.updateSettings({ timelineStyle: 'diagonal', indicatorOccupied: true });
  await timeline.tapBar('Ken Ito');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'timeline-statuses-parallelograms');
});

test('50 units', async ({ openApp, server }) => {
  const owner = await seedOwner(server, { reservationCount: 1_000, hasPayments: false });
  const device = await openApp({ owner });
  await dismissHint(device);
  await captureScreen(device.page, 'timeline-50-units');
  await saveMonthImage(device, 'month-image-50-units');
});

test('first sync', async ({ openApp, owner }) => {
  const { page, signIn } = await openApp({ owner: null });
  await page.route(
    /\/sync(\?|$)/,
    async (route) => {
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      await captureScreen(page, 'timeline-skeleton');
      await route.continue();
    },
    { times: 1 },
  );
  await signIn(owner);
});
