const { version } = require('./package.json');

const APPLICATION_ID = 'app.stayline.mobile';
const BRAND_COLOR = '#15803d';
const DARK_BACKGROUND_COLOR = '#111827';
const PHOTO_PICKER_PERMISSION_TEXT =
  'Stayline uses the picture you choose as the logo on your booking confirmations.';

function readApiUrl({ API_URL = '', NODE_ENV }) {
  const isHttpsUrl = API_URL.startsWith('https://') && URL.canParse(API_URL);
  if (NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(`API_URL must be an https URL in a release build, got "${API_URL}".`);
  }
  return API_URL.replace(/\/+$/, '');
}

function readIsPremiumIncluded({ PREMIUM_INCLUDED = 'false' }) {
  if (!['true', 'false'].includes(PREMIUM_INCLUDED)) {
    throw new Error(`PREMIUM_INCLUDED must be "true" or "false", got "${PREMIUM_INCLUDED}".`);
  }
  return PREMIUM_INCLUDED === 'true';
}

function readBuildNumber({ BUILD_NUMBER = '1' }) {
  if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, got "${BUILD_NUMBER}".`);
  }
  return Number(BUILD_NUMBER);
}

module.exports = () => ({
  name: 'Stayline',
  slug: 'stayline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(readBuildNumber(process.env)),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: readBuildNumber(process.env),
    // A restored backup would hold guest data and a stale outbox; the server is the backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // Exact reminder times: the first is granted at install on Android 12, the second on 13+.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      // Without it expo-sensors samples at 5 Hz on Android 12 and later, too slowly for a shake.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTO_PICKER_PERMISSION_TEXT,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_PICKER_PERMISSION_TEXT,
        savePhotosPermission: 'Stayline saves the month screenshots you take to your photos.',
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    // Holds the limit of 100,000 reservations (45 MB) with their payments and long descriptions.
    ['./plugins/withAsyncStorageSize.js', { sizeInMegabytes: 512 }],
  ],
  extra: {
    apiUrl: readApiUrl(process.env),
    isPremiumIncluded: readIsPremiumIncluded(process.env),
    sentryDsn: process.env.APP_SENTRY_DSN,
  },
});
