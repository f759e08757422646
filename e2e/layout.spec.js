import { createReservationFormPage } from './pages/reservationFormPage.js';
import { expect, test } from './support/fixtures.js';
import { seedReservation } from './support/seedReservation.js';

const NARROW_PHONE = {
  now: new Date('2031-06-01T12:00:00Z'),
  contextOptions: { viewport: { width: 320, height: 568 } },
};

/** Runs in the page. */
function countTextLines(element) {
  return Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight));
}

test.describe('a large amount on a narrow phone', () => {
  test.beforeEach(({ owner }) => owner.updateSettings({ currency: 'IDR' }));

  test('leaves the name of a free unit on one line', async ({ openApp, owner }) => {
    await owner.saveUnit({ name: 'Garden Villa', defaultNightlyFee: '1850000.00' });
    const { page } = await openApp(NARROW_PHONE);

    await page.getByRole('button', { name: 'Find a free unit' }).click();
    await page.getByRole('button', { name: 'Tuesday, 10 June' }).click();
    await page.getByRole('button', { name: 'Tuesday, 17 June' }).click();

    const unitName = page.getByRole('dialog').getByText('Garden Villa');
    expect(await unitName.evaluate(countTextLines)).toBe(1);
  });

  test('leaves the title of a payment on one line', async ({ openApp, owner }) => {
    const { id } = await seedReservation(owner);
    await owner.savePayment({ reservationId: id, amount: '5550000.00', paymentDate: '2031-06-01' });
    const form = createReservationFormPage((await openApp(NARROW_PHONE)).page);

    await form.openById(id);
    await form.expandDetails();

    const paymentTitle = form.statement.getByText('Payment', { exact: true });
    expect(await paymentTitle.evaluate(countTextLines)).toBe(1);
  });
});
