import {
  AudioModule,
  type AudioRecorder as NativeRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { AudioRecorder, AudioRecording } from '../types';
import { toPermissionStatus, toRequestResult } from './permissions';

const { ios, android, ...commonOptions } = RecordingPresets.HIGH_QUALITY;

// Mono AAC: a minute is about 500 kB. The constructor reads a platform's options at the top level.
const recordingOptions = {
  ...commonOptions,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 64_000,
};

let activeRecorder: NativeRecorder | undefined;

async function startRecording(): Promise<void> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  activeRecorder = new AudioModule.AudioRecorder(recordingOptions);
  await activeRecorder.prepareToRecordAsync();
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
