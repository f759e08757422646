import { randomUUID } from 'expo-crypto';

import {
  createBrowserFileSharing,
  createBrowserPhotoLibrary,
  filePicker,
  pdfPrinter,
  viewCapture,
} from './files.js';
import { createWebSocket, network } from './network.js';
import { storage, tokenStorage } from './storage.js';
import { readAppConfig } from '../../src/config/readAppConfig.js';
import { clipboard } from '../../src/services/clipboard.js';
import { links } from '../../src/services/links.js';
import { locale } from '../../src/services/locale.js';
import { createSounds } from '../../src/services/sounds.js';
import { createFakeBilling } from '../../test/fakes/createFakeBilling.js';
import { createFakeScheduler } from '../../test/fakes/createFakeScheduler.js';
import {
  createFakeLinks,
  createFakePlayer,
  createFakeShakeDetector,
} from '../../test/fakes/deviceFakes.js';

function createBrowserSounds() {
  const sounds = createSounds();
  return {
    play(kind) {
      // A browser rejects playback until the first click or key press.
      if (navigator.userActivation.hasBeenActive) sounds.play(kind);
    },
  };
}

const browserLinks = {
  openUrl: links.openUrl,
  openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
};

export function createBrowserServices(options) {
  return {
    config: { ...readAppConfig(), apiUrl: options.apiUrl, isPremiumIncluded: options.isPremium },
    crashReporter: { captureError: (error) => console.error(error) },
    createId: randomUUID,
    storage,
    tokenStorage,
    network,
    httpAdapter: 'xhr',
    createWebSocket,
    // A browser reports no currency.
    locale: {
      getLocale: () => ({ ...locale.getLocale(), currencyCode: 'EUR', ...options.locale }),
    },
    haptics: createFakePlayer(),
    sounds: options.shouldPlaySounds ? createBrowserSounds() : createFakePlayer(),
    shakeDetector: createFakeShakeDetector(),
    scheduler: createFakeScheduler(options.scheduler),
    billing: createFakeBilling(options.billing),
    fileSharing: createBrowserFileSharing(),
    viewCapture,
    photoLibrary: createBrowserPhotoLibrary(options.photoLibrary),
    pdfPrinter,
    filePicker,
    links: options.shouldOpenLinks ? browserLinks : createFakeLinks(),
    clipboard,
  };
}
