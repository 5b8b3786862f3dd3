import { Chat, defaultTheme, type MessageType } from '@flyerhq/react-native-chat-ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useSelectedCentre } from '@/hooks/useSelectedCentre';
import { useTheme } from '@/hooks/useTheme';
import { getServerTime } from '@/utils/api/serverClock';
import type { ChatEntry } from '@/utils/chat/types';
import { formatDayAndTime } from '@/utils/format';

import { MessageCell } from './MessageCell';
import { MessageScrollView } from './MessageScrollView';

interface MessageListProps {
  /** Newest first. */
  entries: ChatEntry[];
  hasEarlierPages: boolean;
  isLoadingEarlier: boolean;
  onLoadEarlier: () => Promise<unknown>;
}

const user = { id: 'user' };
const assistant = { id: 'assistant' };

function toListItem(entry: ChatEntry): MessageType.Custom & { entry: ChatEntry } {
  return {
    type: 'custom',
    id: entry.id,
    author: entry.kind === 'request' ? user : assistant,
    createdAt: entry.createdAt ? Date.parse(entry.createdAt) : undefined,
    entry,
  };
}

export const MessageList = memo(function MessageList({
  entries,
  hasEarlierPages,
  isLoadingEarlier,
  onLoadEarlier,
}: MessageListProps) {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  const { timezone } = useSelectedCentre();

  // The library skips onEndReached after a scroll that stops exactly at the end, hence the button.
  const earlierButton = hasEarlierPages && (
    <Button
      variant="text"
      label={t('chat.showEarlier')}
      loading={isLoadingEarlier}
      onPress={onLoadEarlier}
    />
  );

  return (
    <Chat
      user={user}
      messages={entries.map(toListItem)}
      theme={{ ...defaultTheme, colors: { ...defaultTheme.colors, background } }}
      customDateHeaderText={(instant) => formatDayAndTime(instant, timezone, getServerTime())}
      isLastPage={!hasEarlierPages}
      onEndReached={async () => void (await onLoadEarlier())}
      disableImageGallery
      usePreviewData={false}
      // Composer replaces the library's input. It is a sibling, so typing does not render the list.
      customBottomComponent={() => null}
      onSendPress={() => undefined}
      flatListProps={{
        testID: 'message-list',
        CellRendererComponent: MessageCell,
        ListFooterComponent: <View style={styles.footer}>{earlierButton}</View>,
        renderScrollComponent: (props) => <MessageScrollView {...props} />,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
        // Android's default of true disables text selection in the cells.
        removeClippedSubviews: false,
        windowSize: 9,
      }}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.xs },
});
