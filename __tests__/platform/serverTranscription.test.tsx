import { act, screen } from '@testing-library/react-native';

import * as requests from '@/utils/api/requests';

import { getField, holdMicrophone, releaseMicrophone, renderVoiceField } from './voiceHarness';

// Only React Native's networking can send a form part that is a file URI.
const apiUpload = jest.spyOn(requests, 'apiUpload');

beforeEach(() => {
  apiUpload.mockReset().mockResolvedValue({ text: 'Sign Ava in' });
});

async function renderWithoutRecognizer(canTranscribe = true) {
  const { recognizer, recorder } = await renderVoiceField({ canTranscribe });
  recognizer.isInstalled = false;
  return recorder;
}

test("the server's transcript fills the field", async () => {
  await renderWithoutRecognizer();
  await holdMicrophone();

  await releaseMicrophone();

  expect(apiUpload).toHaveBeenCalledWith('/transcriptions', expect.any(FormData));
  expect(getField()).toHaveDisplayValue('Sign Ava in');
});

test('recording stops after 60 seconds', async () => {
  const recorder = await renderWithoutRecognizer();

  await holdMicrophone(60_000);

  expect(recorder.isRecording).toBe(false);
  expect(getField()).toHaveDisplayValue('Sign Ava in');
});

test('a failed transcription is reported', async () => {
  apiUpload.mockRejectedValue(new Error('503'));
  await renderWithoutRecognizer();
  await holdMicrophone();

  await releaseMicrophone();

  expect(screen.getByText(/I couldn't catch that/)).toBeOnTheScreen();
});

test('the recording is deleted even when transcription fails', async () => {
  apiUpload.mockRejectedValue(new Error('503'));
  const recorder = await renderWithoutRecognizer();
  await holdMicrophone();

  await releaseMicrophone();

  expect(apiUpload).toHaveBeenCalled();
  expect(recorder.storedRecordings.size).toBe(0);
});

test('after the recogniser refuses to start, the next press records', async () => {
  const { recognizer, recorder } = await renderVoiceField({ canTranscribe: true });
  await holdMicrophone();
  act(() => recognizer.emitEnd('unavailable'));

  await holdMicrophone();

  expect(recorder.isRecording).toBe(true);
});

test('with no recogniser and no server transcription, voice is unavailable', async () => {
  await renderWithoutRecognizer(false);

  await holdMicrophone();

  expect(screen.getByText(/Voice isn't available on this device/)).toBeOnTheScreen();
});
