import type {
  AudioRecorder,
  AudioRecording,
  RecognitionOptions,
  SpeechRecognizer,
} from '@/services/types';
import { apiUpload } from '@/utils/api/requests';

async function transcribeRecording(recording: AudioRecording, language: string): Promise<string> {
  const formData = new FormData();
  formData.append('audio', recording);
  formData.append('language', language);
  const { text } = await apiUpload('/transcriptions', formData);
  return text;
}

/** A recogniser for phones that have none: it records, and the server transcribes the recording. */
export function createServerRecognizer(recorder: AudioRecorder): SpeechRecognizer {
  let activeOptions: RecognitionOptions | undefined;

  async function finishRecording(shouldTranscribe: boolean): Promise<void> {
    const options = activeOptions;
    if (!options) return;
    activeOptions = undefined;

    let recording: AudioRecording | undefined;
    try {
      recording = await recorder.stop();
      if (shouldTranscribe) {
        options.onResult(await transcribeRecording(recording, options.language), true);
      }
      options.onEnd();
    } catch {
      options.onEnd('failed');
    } finally {
      if (recording) recorder.deleteRecording(recording);
    }
  }

  return {
    isAvailable: () => true,
    getPermission: recorder.getPermission,
    requestPermission: recorder.requestPermission,
    start: async (options) => {
      await recorder.start();
      activeOptions = options;
    },
    stop: () => void finishRecording(true),
    abort: () => void finishRecording(false),
  };
}
