import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each launcher imports modules that throw on the other platform, so only one is evaluated.
if (Platform.OS === 'web') {
  require('./preview/launch');
} else {
  require('./launchOnDevice');
}
