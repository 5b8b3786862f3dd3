import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAppSelector } from '@/redux/hooks';
import { selectVoiceLanguage } from '@/redux/preferencesSlice';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import type { SpeechRecognizer } from '@/services/types';
import { Dictation, type DictationNotice, type DictationPhase } from '@/utils/voice/Dictation';
import { createServerRecognizer } from '@/utils/voice/serverRecognizer';

const NOTICE_DURATION_MS = 6000;

interface VoiceInputOptions {
  /** The field's text. Dictation is appended to it. */
  text: string;
  onChangeText: (text: string) => void;
  contextualStrings: string[];
  /** Whether the server can transcribe a recording. */
  canTranscribe: boolean;
}

export interface VoiceInput {
  phase: DictationPhase;
  isActive: boolean;
  notice: DictationNotice | null;
  start: () => void;
  stop: () => void;
  dismissNotice: () => void;
}

export function useVoiceInput({
  text,
  onChangeText,
  contextualStrings,
  canTranscribe,
}: VoiceInputOptions): VoiceInput {
  const { speechRecognizer, audioRecorder } = useDeviceServices();
  const language = useAppSelector(selectVoiceLanguage);
  const [phase, setPhase] = useState<DictationPhase>('ended');
  const [notice, setNotice] = useState<DictationNotice | null>(null);
  // A recogniser can be installed yet refuse to start, as when iOS dictation is turned off.
  const [isServerPreferred, setIsServerPreferred] = useState(false);
  const dictationRef = useRef<Dictation>(null);
  const isActive = phase !== 'ended';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') dictationRef.current?.abort('interrupted');
    });
    return () => {
      subscription.remove();
      dictationRef.current?.abort();
    };
  }, []);

  useEffect(() => {
    // The denied prompt has buttons, so it stays until one is pressed.
    if (!notice || notice === 'denied') return;
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function chooseRecognizer(): SpeechRecognizer | undefined {
    if (speechRecognizer.isAvailable() && !isServerPreferred) return speechRecognizer;
    return canTranscribe ? createServerRecognizer(audioRecorder) : undefined;
  }

  function handleNotice(dictationNotice: DictationNotice) {
    const shouldUseServer = dictationNotice === 'unavailable' && canTranscribe;
    if (shouldUseServer) setIsServerPreferred(true);
    setNotice(shouldUseServer ? 'failed' : dictationNotice);
  }

  function startDictation() {
    if (isActive) return;
    const recognizer = chooseRecognizer();
    setNotice(recognizer ? null : 'unavailable');
    if (!recognizer) return;

    dictationRef.current = new Dictation({
      recognizer,
      language,
      contextualStrings,
      onPhaseChange: setPhase,
      onTranscript: (transcript) => onChangeText(`${text.trim()} ${transcript}`.trim()),
      onNotice: handleNotice,
    });
    void dictationRef.current.start();
  }

  return {
    phase,
    isActive,
    notice,
    start: startDictation,
    stop: () => dictationRef.current?.stop(),
    dismissNotice: () => setNotice(null),
  };
}
