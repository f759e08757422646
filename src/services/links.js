import { Linking } from 'react-native';

export const links = {
  /** Rejects when no installed app handles `url`, such as `tel:` on a tablet. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
