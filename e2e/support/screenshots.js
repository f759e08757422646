import { AxeBuilder } from '@axe-core/playwright';

import { test as baseTest, expect, getDateFromToday } from './fixtures.js';
import { registerOwner, signInOwner } from './registerOwner.js';
import {
  buildSampleGuesthouse,
  SAMPLE_LOGIN,
  SAMPLE_SETTINGS,
} from '../../dev/sample/buildSampleGuesthouse.js';
import { SETTINGS_DEFAULTS } from '../../src/domain/settings.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// A phone scrolls by touch or screen-reader gesture, not by keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

export { expect, getDateFromToday };

/** Registers an owner with a private copy of the sample guesthouse. */
export async function registerSampleOwner(server, login) {
  const owner = await registerOwner(server, login);
  await owner.insertRecords(buildSampleGuesthouse(getDateFromToday(0)));
  await owner.updateSettings(SAMPLE_SETTINGS);
  return owner;
}

/** `owner` is the sample guesthouse: seeded by the first test, with its settings reset for each. */
export const test = baseTest.extend({
  async owner({ server }, provide) {
    const owner = await signInOwner(server, SAMPLE_LOGIN).catch(() =>
      registerSampleOwner(server, SAMPLE_LOGIN),
    );
    await owner.updateSettings({ ...SETTINGS_DEFAULTS, ...SAMPLE_SETTINGS });
    await provide(owner);
  },
});

/** Runs in the page. `timeoutMs` bounds the wait on a screen with a looping animation. */
function waitForStableDom({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimer = setTimeout(finishWaiting, idleMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(finishWaiting, idleMs);
    });
    function finishWaiting() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(finishWaiting, timeoutMs);
  });
}

/** Writes `screenshots/<project>/<name>.png`. An axe violation fails the test at its end. */
export async function captureScreen(page, name) {
  await page.evaluate(waitForStableDom, { idleMs: 300, timeoutMs: 2000 });
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page, which puts the app in the background.
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(descriptions, `accessibility violations on "${name}"`).toEqual([]);
}
