import type { ComponentType } from 'react';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

interface PermissionGuarded {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<PermissionStatus>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export type RecognitionError = 'denied' | 'noSpeech' | 'interrupted' | 'unavailable' | 'failed';

export interface RecognitionOptions {
  language: string;
  /** Words that the recogniser should prefer, such as children's names. */
  contextualStrings: string[];
  /** Reports the current segment. After a final result, the next result starts a new segment. */
  onResult: (transcript: string, isFinal: boolean) => void;
  /** Called once, last. */
  onEnd: (error?: RecognitionError) => void;
}

export interface SpeechRecognizer extends PermissionGuarded {
  isAvailable: () => boolean;
  /** Resolves once the microphone is on, or has failed to start. */
  start: (options: RecognitionOptions) => Promise<void>;
  /** Stops listening. A last result can still arrive before `onEnd`. */
  stop: () => void;
  abort: () => void;
}

export interface AudioRecording {
  uri: string;
  name: string;
  type: string;
}

export interface AudioRecorder extends PermissionGuarded {
  start: () => Promise<void>;
  stop: () => Promise<AudioRecording>;
  deleteRecording: (recording: AudioRecording) => void;
}

/** Neither method throws. */
export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  recordError: (error: Error) => void;
}

export interface LocalNotification {
  /** Scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  delaySeconds: number;
}

export interface NotificationScheduler extends PermissionGuarded {
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}

export interface TimePickerProps {
  /** A 24-hour wall-clock time, `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose: () => void;
  accessibilityLabel: string;
}

/** What the app needs from the device. Each entry point passes its own implementations to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  speechRecognizer: SpeechRecognizer;
  audioRecorder: AudioRecorder;
  crashReporter: CrashReporter;
  notifications: NotificationScheduler;
  TimePicker: ComponentType<TimePickerProps>;
}
