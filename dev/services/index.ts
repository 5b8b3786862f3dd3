import type { DeviceServices } from '@/services/types';

import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeTimePicker } from './FakeTimePicker';

export function createFakeServices() {
  return {
    audioRecorder: new FakeAudioRecorder(),
    crashReporter: new FakeCrashReporter(),
    notifications: new FakeNotificationScheduler(),
    secureStorage: new FakeSecureStorage(),
    speechRecognizer: new FakeSpeechRecognizer(),
    TimePicker: FakeTimePicker,
  } satisfies DeviceServices;
}
