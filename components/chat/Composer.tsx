import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useCapabilities } from '@/hooks/useCapabilities';
import { useChatDraft } from '@/hooks/useChatDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSendRequest } from '@/hooks/useSendRequest';
import { useVoiceInput } from '@/hooks/useVoiceInput';

import { ComposerField } from './ComposerField';
import { QuickChips } from './QuickChips';
import { SendFailureNotice } from './SendFailureNotice';
import { MicrophoneButton } from './voice/MicrophoneButton';
import { VoiceStatus } from './voice/VoiceStatus';

export function Composer() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useChatDraft();
  const { sendRequest, canSend } = useSendRequest();
  const { data: capabilities } = useCapabilities();
  const voice = useVoiceInput({
    text: draft,
    onChangeText: setDraft,
    contextualStrings: capabilities?.speechHints ?? [],
    canTranscribe: capabilities?.canTranscribe ?? false,
  });
  const text = draft.trim();

  function sendDraft() {
    if (!text || !canSend) return;
    setDraft('');
    // The keyboard would cover most of the card that the user has to check next.
    Keyboard.dismiss();
    sendRequest(text);
  }

  return (
    <View style={styles.composer}>
      {isOnline && <SendFailureNotice draft={text} onRetry={sendDraft} />}
      {isOnline && !text && !voice.isActive && (
        <QuickChips chips={capabilities?.quickChips ?? []} />
      )}
      <VoiceStatus voice={voice} />
      <View style={styles.row}>
        <ComposerField
          value={draft}
          isListening={voice.isActive}
          onChangeText={setDraft}
          onSubmit={sendDraft}
        />
        {text && !voice.isActive ? (
          <IconButton
            icon="arrow-up"
            variant="primary"
            size={sizes.microphone}
            accessibilityLabel={t('chat.send')}
            disabled={!canSend}
            onPress={sendDraft}
          />
        ) : (
          <MicrophoneButton voice={voice} disabled={!isOnline} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
});
