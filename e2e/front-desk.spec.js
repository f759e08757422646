import { createReservationFormPage } from './pages/reservationFormPage.js';
import { expect, test } from './support/fixtures.js';

test('a phone enquiry is answered in three taps and booked', async ({ openApp, owner }) => {
  const loft = await owner.saveUnit({ name: 'Loft' });
  const cabin = await owner.saveUnit({ name: 'Cabin', defaultNightlyFee: '70.00' });
  await owner.saveReservation({ unitId: loft.id, checkIn: '2031-06-11', checkOut: '2031-06-13' });
  const { page } = await openApp({ now: new Date('2031-06-01T12:00:00Z') });
  const form = createReservationFormPage(page);

  await page.getByRole('button', { name: 'Find a free unit' }).click();
  await page.getByRole('button', { name: 'Tuesday, 10 June' }).click();
  await page.getByRole('button', { name: 'Saturday, 14 June' }).click();
  await expect(page.getByText('1 unit free for 4 nights')).toBeVisible();
  await page.getByRole('button', { name: 'Book Cabin' }).click();
  await form.fillFields({ guestName: 'Ken Ito' });
  await form.saveReservation();

  await expect
    .poll(() => owner.listRecords('reservations'))
    .toContainEqual(
      expect.objectContaining({
        guestName: 'Ken Ito',
        unitId: cabin.id,
        checkIn: '2031-06-10',
        checkOut: '2031-06-14',
        total: '280.00',
      }),
    );
});

test('dragging a handle on the Units screen reorders the units', async ({ openApp, owner }) => {
  await owner.saveUnit({ name: 'Loft' });
  await owner.saveUnit({ name: 'Cabin' });
  const { page, touch, openMenuEntry } = await openApp();
  await openMenuEntry('Units');
  const handles = page.getByTestId('unit-handle');
  // `Sortable.Grid` ignores touches until it has measured its rows and positioned each absolutely.
  await page
    .locator('[style*="position: absolute"]', { has: handles, hasNotText: 'Loft' })
    .waitFor();

  await touch.holdAndDrag(handles.last(), handles.first());

  await expect
    .poll(() => owner.listRecords('units'))
    .toContainEqual(expect.objectContaining({ name: 'Cabin', sortOrder: 0 }));
});
