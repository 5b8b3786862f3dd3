import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { VoiceInput } from '@/hooks/useVoiceInput';

import { ListeningIndicator } from './ListeningIndicator';
import { MicrophonePrompt } from './MicrophonePrompt';

interface VoiceStatusProps {
  voice: VoiceInput;
}

export function VoiceStatus({ voice: { phase, notice, dismissNotice } }: VoiceStatusProps) {
  const { t } = useTranslation();
  const noticeText = notice && t(`voice.notices.${notice}`);

  // "Listening" is not announced, because the recogniser would transcribe the screen reader.
  useAnnouncement(noticeText);

  if (phase === 'listening' || phase === 'finishing') {
    return <ListeningIndicator label={t(`voice.${phase}`)} />;
  }
  if (notice === 'denied') return <MicrophonePrompt onDismiss={dismissNotice} />;
  return noticeText ? <Callout tone="info" icon="microphone-outline" text={noticeText} /> : null;
}
