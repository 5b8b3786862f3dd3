import type { RecognitionError, SpeechRecognizer } from '@/services/types';
import { REQUEST_TIMEOUT_MS } from '@/utils/api/client';

const MIN_DURATION_MS = 400;
const MAX_DURATION_MS = 60_000;

export type DictationPhase = 'starting' | 'listening' | 'finishing' | 'ended';
export type DictationNotice = RecognitionError | 'tooShort' | 'permissionGranted';

interface DictationOptions {
  recognizer: SpeechRecognizer;
  language: string;
  contextualStrings: string[];
  onPhaseChange: (phase: DictationPhase) => void;
  /** Reports everything heard so far. */
  onTranscript: (transcript: string) => void;
  onNotice: (notice: DictationNotice) => void;
}

/** One press of the microphone button. It joins the recogniser's segments into one transcript. */
export class Dictation {
  private phase: DictationPhase = 'starting';
  private isReleased = false;
  private finalSegments: string[] = [];
  private interimSegment = '';
  private timer?: ReturnType<typeof setTimeout>;
  private readonly startTime = Date.now();

  constructor(private readonly options: DictationOptions) {}

  async start(): Promise<void> {
    const { recognizer } = this.options;
    this.setPhase('starting');
    try {
      if ((await recognizer.getPermission()) === 'granted') {
        await this.startRecognizer();
      } else {
        // The system prompt takes the finger off the button, so this press does not listen.
        const permission = await recognizer.requestPermission();
        this.end(permission === 'granted' ? 'permissionGranted' : 'denied');
      }
    } catch {
      this.end('failed');
    }
  }

  /** Stops listening and waits for the last result. */
  stop(): void {
    this.isReleased = true;
    if (this.phase !== 'listening') return;

    if (Date.now() - this.startTime < MIN_DURATION_MS && !this.transcript) {
      this.abort('tooShort');
    } else {
      this.setPhase('finishing');
      this.timer = setTimeout(() => this.abort('failed'), REQUEST_TIMEOUT_MS);
      this.options.recognizer.stop();
    }
  }

  /** Stops at once. What was already reported stays. */
  abort(notice?: DictationNotice): void {
    this.isReleased = true;
    if (this.phase !== 'listening' && this.phase !== 'finishing') return;

    this.end(notice);
    this.options.recognizer.abort();
  }

  private get transcript(): string {
    return [...this.finalSegments, this.interimSegment].filter(Boolean).join(' ');
  }

  private async startRecognizer(): Promise<void> {
    const { recognizer, language, contextualStrings } = this.options;
    const earlierTranscript = this.transcript;

    await recognizer.start({
      language,
      contextualStrings,
      onResult: (segment, isFinal) => this.handleResult(segment, isFinal),
      onEnd: (error) => this.handleEnd(error, this.transcript !== earlierTranscript),
    });
    if (this.phase !== 'starting') return;

    this.setPhase('listening');
    this.timer = setTimeout(() => this.stop(), this.startTime + MAX_DURATION_MS - Date.now());
    if (this.isReleased) this.stop();
  }

  private handleResult(segment: string, isFinal: boolean): void {
    if (this.phase === 'ended') return;

    this.interimSegment = segment.trim() || this.interimSegment;
    if (isFinal) this.commitSegment();
    this.options.onTranscript(this.transcript);
  }

  private handleEnd(error: RecognitionError | undefined, hasNewSpeech: boolean): void {
    if (this.phase === 'ended') return;

    if (this.phase === 'listening' && hasNewSpeech && !error) {
      // Before Android 13 the recogniser ends at each pause, while the button is still held.
      this.commitSegment();
      void this.start();
    } else if (error && error !== 'noSpeech') {
      this.end(error);
    } else {
      this.end(this.transcript ? undefined : 'noSpeech');
    }
  }

  private commitSegment(): void {
    this.finalSegments.push(this.interimSegment);
    this.interimSegment = '';
  }

  private setPhase(phase: DictationPhase): void {
    clearTimeout(this.timer);
    this.phase = phase;
    this.options.onPhaseChange(phase);
  }

  private end(notice?: DictationNotice): void {
    this.setPhase('ended');
    if (notice) this.options.onNotice(notice);
  }
}
