import { createTouch } from './createTouch.js';

const SIGN_IN_TIMEOUT_MS = 60_000;

/** Overrides of the defaults in `dev/browser/setUpBrowserPreview.js`. */
const PREVIEW_OPTIONS = {
  isPremium: true,
  billing: {},
  shouldOpenLinks: false,
  shouldPlaySounds: false,
};

async function isLastPullPage(response) {
  const isPull =
    new URL(response.url()).pathname === '/sync' && response.request().method() === 'GET';
  return isPull && response.ok() && !(await response.json()).hasMore;
}

/** Runs in the page, before the bundle. */
function initializePage(options) {
  globalThis.stayline = { options };
  // Chromium's offline mode resets `navigator.onLine` to true on a reload.
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('networkState') !== 'offline',
  });
}

/** Runs in the page. `networkState` is `online` or `offline`. */
function setNetworkState(networkState) {
  sessionStorage.setItem('networkState', networkState);
  window.dispatchEvent(new Event(networkState));
}

/** Loads the app in `context`, which holds the storage of one device. */
export async function openDevice(context, { server, safeAreaInsets, previewOptions }) {
  await context.addInitScript(initializePage, {
    apiUrl: server.apiUrl,
    ...PREVIEW_OPTIONS,
    ...previewOptions,
  });
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  if (safeAreaInsets) {
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }
  await page.goto(server.appUrl);
  const menuButton = page.getByRole('button', { name: 'Menu', exact: true });

  return {
    page,
    cdpSession,
    touch: createTouch(cdpSession),
    shake: () => page.keyboard.press('Alt+KeyS'),
    listReminders: () => page.evaluate(() => globalThis.stayline.services.scheduler.list()),

    /** Resolves when the timeline is showing and the first pull has arrived. */
    async signIn({ email, password }) {
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await Promise.all([
        page.waitForResponse(isLastPullPage, { timeout: SIGN_IN_TIMEOUT_MS }),
        page.getByRole('button', { name: 'Sign in', exact: true }).click(),
      ]);
      await menuButton.waitFor();
    },

    /** Resolves once the offline banner has moved the content below it. */
    async setOffline(isOffline) {
      await context.setOffline(isOffline);
      await page.evaluate(setNetworkState, isOffline ? 'offline' : 'online');
      if (isOffline) {
        await page.getByText('Offline — changes will sync.').first().waitFor({ state: 'attached' });
      }
    },

    /** Relaunches the app. A phone has its bundle installed, so this also works offline. */
    async restart() {
      if (!(await page.evaluate(() => navigator.onLine))) {
        await page.route(`${server.appUrl}/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await page.reload();
    },

    async openMenuEntry(label) {
      await menuButton.click();
      await page.getByRole('button', { name: label, exact: true }).last().click();
    },
  };
}
