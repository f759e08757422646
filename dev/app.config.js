const { version } = require('../package.json');

module.exports = {
  name: 'Stayline',
  slug: 'stayline-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { favicon: '../assets/images/icon.png' },
  extra: { isPremiumIncluded: false },
};
