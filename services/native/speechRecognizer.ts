import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionError, RecognitionOptions, SpeechRecognizer } from '../types';
import { toPermissionStatus, toRequestResult } from './permissions';

/** The limit that iOS documents for `contextualStrings`. */
const MAX_CONTEXTUAL_STRINGS = 100;

const errorsByCode: Record<ExpoSpeechRecognitionErrorCode, RecognitionError | undefined> = {
  aborted: undefined,
  'not-allowed': 'denied',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  interrupted: 'interrupted',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'audio-capture': 'failed',
  'bad-grammar': 'failed',
  busy: 'failed',
  client: 'failed',
  network: 'failed',
  unknown: 'failed',
};

async function canRecognizeOnDevice(language: string): Promise<boolean> {
  if (!recognizer.supportsOnDeviceRecognition()) return false;
  try {
    const { installedLocales } = await recognizer.getSupportedLocales({});
    return installedLocales.includes(language);
  } catch {
    // Some Android recognition services cannot list their languages.
    return false;
  }
}

/** iOS starts asynchronously, and a stop that overtakes the start leaves the microphone on. */
function waitForStartOutcome(): Promise<void> {
  return new Promise((resolve) => {
    const subscriptions = (['audiostart', 'error', 'end'] as const).map((eventName) =>
      recognizer.addListener(eventName, () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve();
      }),
    );
  });
}

/** The library leaves its iOS audio session active, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn('The audio session could not be deactivated.', error);
  }
}

async function startRecognition(options: RecognitionOptions): Promise<void> {
  const requiresOnDeviceRecognition = await canRecognizeOnDevice(options.language);
  let lastError: RecognitionError | undefined;

  const subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) => {
      // iOS 18 ends a session with a final result that has no alternatives.
      if (results.length > 0) options.onResult(results[0].transcript, isFinal);
    }),
    recognizer.addListener('error', ({ error }) => {
      lastError = errorsByCode[error];
    }),
    recognizer.addListener('end', () => {
      subscriptions.forEach((subscription) => subscription.remove());
      releaseAudioSession();
      options.onEnd(lastError);
    }),
  ];

  const startOutcome = waitForStartOutcome();
  recognizer.start({
    lang: options.language,
    contextualStrings: options.contextualStrings.slice(0, MAX_CONTEXTUAL_STRINGS),
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    requiresOnDeviceRecognition,
  });
  await startOutcome;
}

export const speechRecognizer: SpeechRecognizer = {
  isAvailable: () => recognizer.isRecognitionAvailable(),
  getPermission: async () => toPermissionStatus(await recognizer.getPermissionsAsync()),
  requestPermission: async () => toRequestResult(await recognizer.requestPermissionsAsync()),
  start: startRecognition,
  stop: () => recognizer.stop(),
  abort: () => recognizer.abort(),
};
