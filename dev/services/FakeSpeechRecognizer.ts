import type { RecognitionError, RecognitionOptions, SpeechRecognizer } from '@/services/types';

import { FakePermission } from './FakePermission';

/** Hears `scriptedTranscript` when started, and whatever a test passes to `emitResult`. */
export class FakeSpeechRecognizer extends FakePermission implements SpeechRecognizer {
  isInstalled = true;
  scriptedTranscript = '';
  /** The options of the recognition in progress. */
  activeOptions: RecognitionOptions | null = null;

  isAvailable = () => this.isInstalled;

  start = async (options: RecognitionOptions) => {
    this.activeOptions = options;
    if (this.scriptedTranscript) this.emitResult(this.scriptedTranscript, false);
  };

  stop = () => this.emitEnd();

  abort = () => this.emitEnd();

  emitResult(transcript: string, isFinal: boolean): void {
    this.activeOptions?.onResult(transcript, isFinal);
  }

  emitEnd(error?: RecognitionError): void {
    const options = this.activeOptions;
    this.activeOptions = null;
    options?.onEnd(error);
  }
}
