const { expo } = require('../app.json');

// Native projects are generated from the root config, so plugins and icons are not needed here.
const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single' },
};
