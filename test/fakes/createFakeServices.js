import { randomUUID } from 'node:crypto';

import { createFakeBilling } from './createFakeBilling.js';
import { createFakeScheduler } from './createFakeScheduler.js';
import { createFakeStorage } from './createFakeStorage.js';
import {
  createFakeClipboard,
  createFakeCrashReporter,
  createFakeFilePicker,
  createFakeFileSharing,
  createFakeLinks,
  createFakeLocale,
  createFakeNetwork,
  createFakePdfPrinter,
  createFakePhotoLibrary,
  createFakePlayer,
  createFakeShakeDetector,
  createFakeTokenStorage,
  createFakeViewCapture,
} from './deviceFakes.js';

/**
 * Returns every service except `httpAdapter` and `createWebSocket`, which the in-memory server
 * provides. `config` is merged over the defaults; any other override replaces its service.
 */
export function createFakeServices({ config, ...overrides } = {}) {
  return {
    config: {
      apiUrl: 'https://api.stayline.test',
      appVersion: '1.0.0',
      isPremiumIncluded: true,
      ...config,
    },
    createId: () => randomUUID(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    network: createFakeNetwork(),
    crashReporter: createFakeCrashReporter(),
    locale: createFakeLocale(),
    haptics: createFakePlayer(),
    sounds: createFakePlayer(),
    shakeDetector: createFakeShakeDetector(),
    scheduler: createFakeScheduler(),
    billing: createFakeBilling(),
    fileSharing: createFakeFileSharing(),
    viewCapture: createFakeViewCapture(),
    photoLibrary: createFakePhotoLibrary(),
    pdfPrinter: createFakePdfPrinter(),
    filePicker: createFakeFilePicker(),
    links: createFakeLinks(),
    clipboard: createFakeClipboard(),
    ...overrides,
  };
}
