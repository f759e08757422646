import { test as baseTest, expect } from '@playwright/test';

import { openDevice } from './openDevice.js';
import { registerOwner } from './registerOwner.js';
import { rejectStringsOutsideText } from './rejectStringsOutsideText.js';
import { setDeviceTime } from './setDeviceTime.js';
import { addDays, fromLocalInstant } from '../../src/domain/dates.js';

export { expect };

// Read once, so that a test that runs across midnight arranges and asserts the same dates.
const TODAY = fromLocalInstant(new Date());

/** Returns the date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getDateFromToday(dayCount) {
  return addDays(TODAY, dayCount);
}

export const test = baseTest.extend({
  safeAreaInsets: [null, { option: true }],
  shouldCheckStrings: [true, { option: true }],

  server: [
    ({}, provide) => provide(JSON.parse(process.env.STAYLINE_TEST_SERVER)),
    { scope: 'worker' },
  ],

  owner: async ({ server }, provide) => provide(await registerOwner(server)),

  /** Each call opens one more device. An uncaught error on any of them fails the test. */
  async openApp(
    { browser, owner: defaultOwner, safeAreaInsets, server, shouldCheckStrings },
    provide,
  ) {
    const contexts = [];
    const pageErrors = [];

    await provide(async ({ owner = defaultOwner, contextOptions, now, ...previewOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      if (shouldCheckStrings) await context.addInitScript(rejectStringsOutsideText);
      if (now) await setDeviceTime(context, now);
      const device = await openDevice(context, { server, safeAreaInsets, previewOptions });
      if (owner) await device.signIn(owner);
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
