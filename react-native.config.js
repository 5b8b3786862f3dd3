const unlinked = { platforms: { android: null, ios: null } };

// Only a production build has a Firebase project, so the others leave out Firebase's native code.
module.exports = {
  dependencies:
    process.env.APP_VARIANT === 'production'
      ? {}
      : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
