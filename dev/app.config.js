const { version } = require('../package.json');

module.exports = {
  name: 'Stayline',
  slug: 'stayline-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  extra: { isPremiumIncluded: false },
};
