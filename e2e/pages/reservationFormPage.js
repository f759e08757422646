import { expect } from '@playwright/test';

import { MONTH_NAMES } from '../../src/domain/dateFormatter.js';
import { splitDate } from '../../src/domain/dates.js';

const TEXT_FIELD_LABELS = {
  guestName: 'Guest name',
  nightlyFee: 'Nightly fee',
  description: 'Description',
  reason: 'Reason',
  guestPhone: 'Phone',
  guestEmail: 'Email',
  agreedPrice: 'Agreed price',
};
const DETAIL_FIELD_NAMES = ['status', 'guestPhone', 'guestEmail', 'agreedPrice'];

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses `date` (`YYYY-MM-DD`, in any month) in the calendar inside `scope`. */
export async function pressCalendarDate(scope, date) {
  const { year, monthIndex, day } = splitDate(date);
  const monthTitle = scope.getByRole('button', { name: /^[A-Za-z]+ \d{4}$/ });
  const visibleYear = Number(/\d{4}/.exec(await monthTitle.textContent())[0]);
  await monthTitle.click();
  for (let stepIndex = 0; stepIndex < Math.abs(year - visibleYear); stepIndex += 1) {
    await getButton(scope, year > visibleYear ? 'Next year' : 'Previous year').click();
  }
  await getButton(scope, `${MONTH_NAMES[monthIndex]} ${year}`).click();
  await scope.getByText(String(day), { exact: true }).click();
}

/** Returns the actions of the reservation form on `page`. */
export function createReservationFormPage(page) {
  const dialog = page.getByRole('dialog');
  const saveButton = getButton(page, 'Save');

  const form = {
    saveButton,
    summary: page.getByRole('group', { name: 'Summary' }),
    statement: page.getByRole('group', { name: 'Payments' }),

    async openNew() {
      const { width, height } = page.viewportSize();
      if (width > height) await getButton(page, 'Menu').click();
      await getButton(page, 'New reservation').click();
    },

    /** Opens a reservation of the first sync from any screen, as a tap on its reminder does. */
    async openById(reservationId) {
      await page.getByTestId('timeline-dates').waitFor({ state: 'attached' });
      await page.evaluate(
        (id) => globalThis.stayline.services.scheduler.emitTap(id),
        reservationId,
      );
      await saveButton.waitFor();
    },

    async expandDetails() {
      const toggle = getButton(page, 'More details');
      if ((await toggle.getAttribute('aria-expanded')) !== 'true') {
        await toggle.click();
      }
    },

    async pickUnit(unitName) {
      await page.getByRole('button', { name: /^Unit, / }).click();
      await dialog.getByText(unitName, { exact: true }).click();
    },

    async pickDates(checkIn, checkOut) {
      await page.getByRole('button', { name: /^Check-in, / }).click();
      await pressCalendarDate(dialog, checkIn);
      await pressCalendarDate(dialog, checkOut);
    },

    /**
     * Sets the given fields: the keys of `TEXT_FIELD_LABELS`, `unitName`, `checkIn` with
     * `checkOut`, a `status` label, and `hasReminders`, which turns both reminders on.
     */
    async fillFields(fields) {
      const { status, unitName, checkIn, checkOut, hasReminders, ...texts } = fields;
      if (DETAIL_FIELD_NAMES.some((name) => name in fields)) await form.expandDetails();
      if (status) await page.getByRole('radio', { name: status }).click();
      if (unitName) await form.pickUnit(unitName);
      if (checkIn) await form.pickDates(checkIn, checkOut);
      for (const [name, text] of Object.entries(texts)) {
        await page.getByRole('textbox', { name: TEXT_FIELD_LABELS[name], exact: true }).fill(text);
      }
      if (hasReminders) {
        await page.getByRole('switch', { name: 'Remind on check-in' }).check();
        await page.getByRole('switch', { name: 'Remind on check-out' }).check();
      }
    },

    /** `amount` defaults to the suggested one; `kind` and `method` are labels in the sheet. */
    async addPayment({ kind = 'Payment', amount, method }) {
      await form.expandDetails();
      await getButton(page, 'Add payment or refund').click();
      await dialog.getByRole('radio', { name: kind, exact: true }).click();
      if (amount) await dialog.getByLabel('Amount').fill(amount);
      if (method) await dialog.getByRole('radio', { name: method }).click();
      await dialog.getByRole('button', { name: /^Save/ }).click();
      await expect(dialog).toBeHidden();
    },

    /** Expects the form to close. To test a prevented save, click `saveButton`. */
    async saveReservation() {
      await saveButton.click();
      await expect(saveButton).toBeHidden();
    },

    async cancelReservation() {
      await getButton(page, 'Cancel reservation').click();
      await getButton(dialog, 'Yes, cancel').click();
      await expect(saveButton).toBeHidden();
    },

    async deleteReservation() {
      await getButton(page, 'Delete reservation').click();
      await getButton(dialog, 'Delete').click();
      await expect(saveButton).toBeHidden();
    },

    /** Closes a form that has no unsaved changes. */
    async closeForm() {
      await getButton(page, 'Close').click();
      await expect(saveButton).toBeHidden();
    },
  };
  return form;
}
