import { readFile } from 'node:fs/promises';

import { createReservationFormPage } from './pages/reservationFormPage.js';
import { expect, test } from './support/timelineFixtures.js';

const MARTA = ['Garden Villa', 'Marta Silva', '2031-06-09', '2031-06-12'];
const KEN = ['Loft', 'Ken Ito', '2031-06-09', '2031-06-12'];
const AMARA = ['Garden Villa', 'Amara Obi', '2031-06-13', '2031-06-16'];
const ROOM_NAMES = Array.from({ length: 24 }, (_, index) => `Room ${index + 1}`);

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getField = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

test.describe('selecting nights', () => {
  test('a tap on a free cell opens the form with its unit and date', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline();

    await timeline.tapCell('Loft', '2031-06-12');

    await expect(getField(page, 'Unit')).toContainText('Loft');
    await expect(getField(page, 'Check-in')).toContainText('12 Jun');
  });

  test('a hold and drag counts nights and stops at a booked one', async ({ openTimeline }) => {
    const { page, timeline, touch } = await openTimeline({ reservations: [AMARA] });
    const target = await timeline.getCellPoint('Garden Villa', '2031-06-13');

    await touch.hold(await timeline.getCellPoint('Garden Villa', '2031-06-10'));
    await touch.moveTo(target);
    await expect(timeline.dragStatus).toContainText('10 – 13 Jun · 3 nights');
    await touch.release();

    await expect(getField(page, 'Check-in')).toContainText('10 Jun');
    await expect(getField(page, 'Check-out')).toContainText('13 Jun');
  });

  test('a tap on a bar opens its reservation', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline({ reservations: [MARTA] });

    await timeline.tapBar('Marta Silva, Garden Villa, 9 to 12 June, 3 nights');

    await expect(page.getByLabel('Guest name')).toHaveValue('Marta Silva');
  });

  test('a reservation saved outside the visible dates scrolls into view', async ({
    openTimeline,
  }) => {
    const { page, timeline } = await openTimeline({ unitNames: ROOM_NAMES });
    const form = createReservationFormPage(page);
    await form.openNew();
    await form.fillFields({
      guestName: 'Eva Horvat',
      unitName: 'Room 20',
      checkIn: '2032-01-05',
      checkOut: '2032-01-08',
      nightlyFee: '80',
    });

    await form.saveReservation();

    await expect(timeline.getBar('Eva Horvat')).toBeInViewport();
  });
});

test.describe('moving a reservation', () => {
  test('dragging the end of a bar extends the stay', async ({ openTimeline }) => {
    const { timeline, touch, readStoredPlacement } = await openTimeline({ reservations: [MARTA] });
    const barEnd = await timeline.getBarEndPoint('Marta Silva', 'end');

    await touch.holdAndDrag(barEnd, { ...barEnd, x: barEnd.x + 80 });

    await expect(timeline.getBar('9 to 14 June, 5 nights')).toBeVisible();
    await expect
      .poll(() => readStoredPlacement('Marta Silva'))
      .toEqual(['Garden Villa', '2031-06-09', '2031-06-14']);
  });

  test('dragging a bar changes its unit and dates', async ({ openTimeline }) => {
    const { timeline, dragCell, readStoredPlacement } = await openTimeline({
      reservations: [MARTA],
    });

    await dragCell(['Garden Villa', '2031-06-10'], ['Loft', '2031-06-12']);

    await expect
      .poll(() => readStoredPlacement('Marta Silva'))
      .toEqual(['Loft', '2031-06-11', '2031-06-14']);
    expect(await timeline.readBarNights('Marta Silva')).toEqual({
      firstNight: '2031-06-11',
      lastNight: '2031-06-13',
    });
  });

  test('Undo puts a moved bar back', async ({ openTimeline }) => {
    const { page, timeline, dragCell } = await openTimeline({ reservations: [MARTA] });
    await dragCell(['Garden Villa', '2031-06-10'], ['Loft', '2031-06-11']);

    await getButton(page, 'Undo').tap();

    await expect(timeline.getBar('Marta Silva, Garden Villa, 9 to 12 June')).toBeVisible();
  });

  test('a drop on taken nights names the guest and changes nothing', async ({ openTimeline }) => {
    const { page, timeline, dragCell } = await openTimeline({ reservations: [MARTA, AMARA] });

    await dragCell(['Garden Villa', '2031-06-10'], ['Garden Villa', '2031-06-12']);

    await expect(
      page.getByText('Not changed. Overlaps with Amara Obi (13 – 16 Jun).'),
    ).toBeVisible();
    await expect(timeline.getBar('Marta Silva, Garden Villa, 9 to 12 June')).toBeVisible();
  });

  test('two guests swap rooms in a full house, offline', async ({ openTimeline }) => {
    const device = await openTimeline({ reservations: [MARTA, KEN] });
    const { page, timeline, readStoredPlacement } = device;
    await device.setOffline(true);
    await page.getByText('Offline — changes will sync.').waitFor();

    await device.dragCell(['Garden Villa', '2031-06-10'], ['Loft', '2031-06-10']);
    await getButton(page, 'Swap').tap();
    await expect(timeline.getBar('Marta Silva, Loft')).toBeVisible();
    await device.setOffline(false);

    await expect.poll(() => readStoredPlacement('Marta Silva')).toContain('Loft');
    expect(await readStoredPlacement('Ken Ito')).toContain('Garden Villa');
  });

  test('a bar held at the edge scrolls the dates', async ({ openTimeline }) => {
    const { timeline, touch } = await openTimeline({ reservations: [MARTA] });
    const source = await timeline.getCellPoint('Garden Villa', '2031-06-10');

    await touch.hold(source);
    await touch.moveTo({ ...source, x: 388 });
    await expect(timeline.monthTitle).not.toContainText('June');
    await touch.release();

    await expect(timeline.getBar(/Marta Silva.*(July|August|September)/)).toBeInViewport();
  });
});

test.describe('unit cards', () => {
  test('a tap opens the reservations of the unit', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline();

    await timeline.tapUnitCard('Loft');

    await expect(page.getByRole('heading', { name: 'Loft' })).toBeVisible();
  });

  test('a swipe to the right opens the unit form', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline();

    await timeline.swipeUnitRight('Loft');

    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Loft');
  });

  test('a hold and drag reorders the units', async ({ openTimeline }) => {
    const { timeline } = await openTimeline({ unitNames: ['Garden Villa', 'Loft', 'Cabin'] });

    await timeline.dragUnitOnto('Cabin', 'Garden Villa');

    await expect(timeline.unitCards).toContainText(['Cabin', 'Garden Villa', 'Loft']);
  });

  test('a card held at the bottom edge scrolls to the last row', async ({ openTimeline }) => {
    const { page, timeline, touch } = await openTimeline({ unitNames: ROOM_NAMES });
    const { y, height } = await timeline.rowScrollView.boundingBox();

    await touch.hold(timeline.getUnitCard('Room 1'));
    await touch.moveTo({ x: 56, y: y + height - 2 });
    await expect(getButton(page, 'Add unit')).toBeInViewport();
    await touch.release();

    await expect(timeline.unitCards.last()).toHaveAccessibleName(/^Room 1,/);
  });
});

test.describe('navigation', () => {
  test('a plain drag over a bar scrolls, with a sound for each day', async ({ openTimeline }) => {
    const { timeline, touch, listSounds } = await openTimeline({ reservations: [AMARA] });
    const source = await timeline.getCellPoint('Garden Villa', '2031-06-14');

    await touch.drag(source, { ...source, x: 130 });

    await expect(timeline.getDayHeader('2031-06-10')).not.toBeInViewport();
    await expect(timeline.getUnitCard('Loft')).toBeInViewport();
    expect(await listSounds()).toContain('day');
  });

  test('a vertical drag scrolls the rows under the fixed header', async ({ openTimeline }) => {
    const { timeline, touch } = await openTimeline({ unitNames: ROOM_NAMES });
    const source = await timeline.getCellPoint('Room 6', '2031-06-10');

    await touch.drag(source, { ...source, y: source.y - 240 });

    await expect(timeline.getUnitCard('Room 1')).not.toBeInViewport();
    await expect(timeline.getDayHeader('2031-06-10')).toBeInViewport();
  });

  test('the title, indicators and sound follow a scroll into the next month', async ({
    openTimeline,
  }) => {
    const { timeline, listSounds } = await openTimeline({ reservations: [KEN] });
    await expect(timeline.getUnitCard('Loft')).toHaveAccessibleName('Loft, 10.0%, 27 free');

    await timeline.scrollToDate('2031-07-05');

    await expect(timeline.monthTitle).toContainText('July 2031');
    await expect(timeline.getUnitCard('Loft')).toHaveAccessibleName('Loft, 0.0%, 31 free');
    expect(await listSounds()).toEqual(['month']);
  });

  test('the name stays in view when its bar starts off screen', async ({ openTimeline }) => {
    const reservations = [['Loft', 'Ken Ito', '2031-06-01', '2031-07-20']];
    const { page, timeline } = await openTimeline({ reservations });

    await timeline.scrollToDate('2031-07-16');

    await expect(page.getByText('Ken Ito')).toBeInViewport({ ratio: 1 });
  });

  test('pulling down jumps to today without a sound', async ({ openTimeline }) => {
    const { timeline, touch, listSounds } = await openTimeline();
    const source = await timeline.getCellPoint('Garden Villa', '2031-06-20');

    await touch.drag(source, { ...source, y: source.y + 160 });

    await expect(timeline.getDayHeader('2031-06-08')).toBeInViewport({ ratio: 0.9 });
    expect(await listSounds()).toEqual(['day']);
  });

  test('Go to date widens the range until Today', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline();

    await timeline.goToDate('2033-02-14');
    await expect(timeline.getDayHeader('2033-02-14')).toBeInViewport();
    await timeline.goToDate('2030-11-05');
    await expect(timeline.getDayHeader('2030-11-05')).toBeInViewport();
    await getButton(page, 'Today').tap();

    await expect(timeline.getDayHeader('2031-06-10')).toBeInViewport();
    expect(await timeline.readRange()).toEqual({ start: '2031-03-10', end: '2031-09-10' });
  });

  test('rotation keeps the visible date', async ({ openTimeline }) => {
    const { page, timeline } = await openTimeline();
    await timeline.scrollToDate('2031-07-20');

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(timeline.getDayHeader('2031-08-04')).toBeInViewport();
    await expect(timeline.getDayHeader('2031-07-20')).toBeInViewport();
  });
});

test('Screenshot saves the chosen month as a PNG', async ({ openTimeline }) => {
  const { page } = await openTimeline({ reservations: [MARTA] });
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Screenshot').tap();
  await getButton(page, 'July 2031').tap();

  const png = await readFile(await (await downloadPromise).path());
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 2880,
    height: 488,
  });
  await expect(page.getByText('July 2031 saved to Photos')).toBeVisible();
});
