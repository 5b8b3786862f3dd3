import { Platform } from 'react-native';

import type { DeviceServices } from '../types';
import { audioRecorder } from './audioRecorder';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { speechRecognizer } from './speechRecognizer';
import { TimeDialog } from './TimeDialog';
import { TimeWheel } from './TimeWheel';

/** The crash reporter is separate because only release builds have a Firebase project. */
export const nativeServices: Omit<DeviceServices, 'crashReporter'> = {
  audioRecorder,
  notifications,
  secureStorage,
  speechRecognizer,
  TimePicker: Platform.OS === 'android' ? TimeDialog : TimeWheel,
};
