import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { billing } from './billing.js';
import { clipboard } from './clipboard.js';
import { createCrashReporter } from './crashReporter.js';
import { filePicker } from './filePicker.js';
import { fileSharing } from './fileSharing.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { locale } from './locale.js';
import { createNetwork } from './network.js';
import { pdfPrinter } from './pdfPrinter.js';
import { photoLibrary } from './photoLibrary.js';
import { createScheduler } from './scheduler.js';
import { shakeDetector } from './shakeDetector.js';
import { createSounds } from './sounds.js';
import { tokenStorage } from './tokenStorage.js';
import { viewCapture } from './viewCapture.js';

/** Builds the `services` parameter of `App` from the real adapters. Call it once, at launch. */
export function createDeviceServices(config) {
  const crashReporter = createCrashReporter(config.sentryDsn);
  return {
    config,
    crashReporter,
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStorage,
    network: createNetwork(config.apiUrl),
    // React Native's XMLHttpRequest uploads the `{uri, name, type}` form parts of `filePicker`.
    httpAdapter: 'xhr',
    createWebSocket: (url) => new WebSocket(url),
    locale,
    haptics,
    sounds: createSounds(),
    shakeDetector,
    scheduler: createScheduler(crashReporter),
    billing,
    fileSharing,
    viewCapture,
    photoLibrary,
    pdfPrinter,
    filePicker,
    links,
    clipboard,
  };
}
