const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for the push entitlement, but Gumleaf's notifications are all local. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

function addBuildProperties(config, ios = {}) {
  // An app built with Xcode 27 does not launch without the scene lifecycle.
  const properties = { ios: { enableSceneSupport: true, ...ios } };
  return { ...config, plugins: [...config.plugins, ['expo-build-properties', properties]] };
}

function addProductionConfig(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
  const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${apiUrl}".`);
  }
  if (!iosFirebaseFile || !androidFirebaseFile) {
    throw new Error('A production build needs GOOGLE_SERVICES_PLIST and GOOGLE_SERVICES_JSON.');
  }

  const firebaseConfig = {
    ...config,
    ios: { ...config.ios, googleServicesFile: iosFirebaseFile },
    android: {
      ...config.android,
      googleServicesFile: androidFirebaseFile,
    },
    plugins: [
      ...config.plugins,
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ],
  };
  return addBuildProperties(firebaseConfig, {
    useFrameworks: 'static',
    forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
  });
}

module.exports = ({ config }) =>
  removePushEntitlement(
    process.env.APP_VARIANT === 'production'
      ? addProductionConfig(config)
      : addBuildProperties(config),
  );
