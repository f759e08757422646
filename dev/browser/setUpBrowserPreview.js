import { createBrowserServices } from './createBrowserServices.js';
import { installKeyboardShortcuts } from './installKeyboardShortcuts.js';
import { installTouchArbitration } from './installTouchArbitration.js';
import { preserveCoveredScreenLayout } from './preserveCoveredScreenLayout.js';

/**
 * Prepares the page and returns the services. Playwright sets `globalThis.stayline.options` before
 * the bundle loads, and reads and drives the fakes through `globalThis.stayline.services`.
 */
export function setUpBrowserPreview(apiPort) {
  const options = {
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    isPremium: false,
    billing: { delayMs: 800 },
    scheduler: { permission: 'undetermined' },
    shouldOpenLinks: true,
    shouldPlaySounds: true,
    ...globalThis.stayline?.options,
  };
  const services = createBrowserServices(options);
  globalThis.stayline = { options, services };

  installKeyboardShortcuts(services);
  installTouchArbitration();
  preserveCoveredScreenLayout();
  return services;
}
