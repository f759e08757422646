import { createListenerSet } from './createListenerSet.js';

export function createFakeTokenStorage(tokens = null) {
  const tokenStorage = {
    tokens,
    getTokens: async () => tokenStorage.tokens,
    async setTokens(newTokens) {
      tokenStorage.tokens = newTokens;
    },
    clearTokens: () => tokenStorage.setTokens(null),
  };
  return tokenStorage;
}

export function createFakeNetwork({ isOnline = true } = {}) {
  const listeners = createListenerSet();
  const network = {
    isOnline,
    subscribe(listener) {
      listener(network.isOnline);
      return listeners.subscribe(listener);
    },
    setOnline(newValue) {
      network.isOnline = newValue;
      listeners.emit(newValue);
    },
  };
  return network;
}

export function createFakeCrashReporter() {
  const errors = [];
  return {
    errors,
    captureError(error) {
      errors.push(error);
    },
  };
}

export function createFakeLocale(fields) {
  const locale = {
    languageTag: 'en-GB',
    currencyCode: 'EUR',
    firstWeekday: 1,
    ...fields,
  };
  return { getLocale: () => locale };
}

/** Serves as both `haptics` and `sounds`. */
export function createFakePlayer() {
  const playedKinds = [];
  return {
    playedKinds,
    play(kind) {
      playedKinds.push(kind);
    },
  };
}

export function createFakeShakeDetector() {
  const listeners = createListenerSet();
  return { subscribe: listeners.subscribe, emitShake: listeners.emit };
}

export function createFakeFileSharing() {
  const sharedFiles = [];
  const sharedTexts = [];

  async function recordFile(file) {
    sharedFiles.push(file);
  }

  return {
    sharedFiles,
    sharedTexts,
    shareBytes: recordFile,
    shareFile: recordFile,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

export function createFakeViewCapture() {
  return { captureView: async () => 'file:///cache/capture.png' };
}

export function createFakePhotoLibrary({ permission = 'granted' } = {}) {
  const photoLibrary = {
    permission,
    savedUris: [],
    async saveImage(uri) {
      if (photoLibrary.permission !== 'granted') return 'denied';
      photoLibrary.savedUris.push(uri);
      return 'saved';
    },
  };
  return photoLibrary;
}

export function createFakePdfPrinter() {
  const htmlDocuments = [];
  return {
    htmlDocuments,
    async createPdf(html) {
      htmlDocuments.push(html);
      return `file:///cache/document-${htmlDocuments.length}.pdf`;
    },
  };
}

/** `spreadsheet` and `image` are what the pickers resolve with; null is a cancelled picker. */
export function createFakeFilePicker({ spreadsheet = null, image = null } = {}) {
  const filePicker = {
    spreadsheet,
    image,
    pickSpreadsheet: async () => filePicker.spreadsheet,
    pickImage: async () => filePicker.image,
  };
  return filePicker;
}

export function createFakeLinks() {
  const links = {
    openedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}

export function createFakeClipboard(text = '') {
  const clipboard = {
    text,
    readText: async () => clipboard.text,
    async copyText(newText) {
      clipboard.text = newText;
    },
  };
  return clipboard;
}
