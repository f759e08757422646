import Constants from 'expo-constants';

/** Returns the build settings that `app.config.js` embeds in the app. */
export function readAppConfig() {
  const { version, extra } = Constants.expoConfig;
  return {
    apiUrl: extra.apiUrl,
    appVersion: version,
    isPremiumIncluded: extra.isPremiumIncluded,
    sentryDsn: extra.sentryDsn,
  };
}
