import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';

import { speechRecognizer } from '@/services/native/speechRecognizer';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return { ExpoSpeechRecognitionModule: new EventEmitter() };
});

beforeEach(() => {
  nativeModule.start = jest.fn(() => nativeModule.emit('audiostart'));
  nativeModule.setAudioSessionActiveIOS = jest.fn();
  nativeModule.supportsOnDeviceRecognition = () => true;
  nativeModule.getSupportedLocales = async () => ({ installedLocales: ['en-AU'] });
});

async function startRecognition(language = 'en-AU') {
  const callbacks = { onResult: jest.fn(), onEnd: jest.fn() };
  await speechRecognizer.start({ language, contextualStrings: [], ...callbacks });
  return callbacks;
}

test.each([
  ['en-AU', true],
  ['en-IN', false],
])('with only en-AU installed, on-device recognition for %s is %s', async (language, expected) => {
  await startRecognition(language);

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: language, requiresOnDeviceRecognition: expected }),
  );
});

test('a service that cannot list its languages still starts', async () => {
  nativeModule.getSupportedLocales = () => Promise.reject(new Error('error_14'));

  await startRecognition();

  expect(nativeModule.start).toHaveBeenCalled();
});

test('a final result with no alternatives is ignored', async () => {
  const { onResult } = await startRecognition();

  nativeModule.emit('result', { isFinal: true, results: [{ transcript: 'Leo is asleep' }] });
  nativeModule.emit('result', { isFinal: true, results: [] });

  expect(onResult.mock.calls).toEqual([['Leo is asleep', true]]);
});

test.each([
  ['no-speech', 'noSpeech'],
  ['not-allowed', 'denied'],
  ['interrupted', 'interrupted'],
  ['aborted', undefined],
])('the error %s ends recognition with %s', async (code, expected) => {
  const { onEnd } = await startRecognition();

  nativeModule.emit('error', { error: code });
  nativeModule.emit('end');

  expect(onEnd).toHaveBeenCalledWith(expected);
});

test('a repeated end event is reported once', async () => {
  const { onEnd } = await startRecognition();

  nativeModule.emit('end');
  nativeModule.emit('end');

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('start stays pending until the microphone is on', async () => {
  nativeModule.start = jest.fn();
  const onStarted = jest.fn();

  void startRecognition().then(onStarted);
  await new Promise(setImmediate);

  expect(nativeModule.start).toHaveBeenCalled();
  expect(onStarted).not.toHaveBeenCalled();
});

test('start resolves when iOS reports a failure with no end event', async () => {
  nativeModule.start = () => nativeModule.emit('error', { error: 'not-allowed' });

  await expect(startRecognition()).resolves.toBeDefined();
});

test("the end of recognition lets other apps' audio resume", async () => {
  await startRecognition();

  nativeModule.emit('end');

  expect(nativeModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});
