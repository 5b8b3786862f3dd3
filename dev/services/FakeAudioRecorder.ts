import type { AudioRecorder, AudioRecording } from '@/services/types';

import { FakePermission } from './FakePermission';

export class FakeAudioRecorder extends FakePermission implements AudioRecorder {
  isRecording = false;
  readonly storedRecordings = new Set<AudioRecording>();

  start = async () => {
    this.isRecording = true;
  };

  stop = async () => {
    const recording = { uri: 'file:///request.m4a', name: 'request.m4a', type: 'audio/mp4' };
    this.isRecording = false;
    this.storedRecordings.add(recording);
    return recording;
  };

  deleteRecording = (recording: AudioRecording) => {
    this.storedRecordings.delete(recording);
  };
}
