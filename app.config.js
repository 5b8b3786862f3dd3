const { withEntitlementsPlist } = require('expo/config-plugins');

function readRequiredVariable(name) {
  const value = process.env[name];
  if (!value) throw new Error(`A production build needs ${name}. See docs/builds.md.`);
  return value;
}

/** expo-notifications asks for the push entitlement, but Gumleaf's notifications are all local. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

function addProductionConfig(config) {
  const apiUrl = readRequiredVariable('EXPO_PUBLIC_API_URL');
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}".`);
  }

  return {
    ...config,
    ios: { ...config.ios, googleServicesFile: readRequiredVariable('GOOGLE_SERVICES_PLIST') },
    android: {
      ...config.android,
      googleServicesFile: readRequiredVariable('GOOGLE_SERVICES_JSON'),
    },
    plugins: [
      ...config.plugins,
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  };
}

module.exports = ({ config }) =>
  removePushEntitlement(
    process.env.APP_VARIANT === 'production' ? addProductionConfig(config) : config,
  );
