import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';

import type { AudioRecorder, AudioRecording } from '../types';
import { toPermissionStatus, toRequestResult } from './permissions';

// Mono AAC: a minute of speech is about 500 kB.
const recordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

let activeRecorder: NativeRecorder | undefined;

async function startRecording(): Promise<void> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  activeRecorder = new AudioModule.AudioRecorder(recordingOptions);
  // Unlike the constructor, this call applies the options' `ios` and `android` sections.
  await activeRecorder.prepareToRecordAsync(recordingOptions);
  activeRecorder.record();
}

async function stopRecording(): Promise<AudioRecording> {
  const recorder = activeRecorder;
  const uri = recorder?.uri;
  if (!recorder || !uri) throw new Error('stop was called with no recording in progress.');

  activeRecorder = undefined;
  await recorder.stop();
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false });
  return { uri, name: 'request.m4a', type: 'audio/mp4' };
}

function deleteRecording({ uri }: AudioRecording): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const audioRecorder: AudioRecorder = {
  getPermission: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
  requestPermission: async () => toRequestResult(await requestRecordingPermissionsAsync()),
  start: startRecording,
  stop: stopRecording,
  deleteRecording,
};
