import { use, useRef } from 'react';
import { type CellRendererProps, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ChatEntry } from '@/utils/chat/types';

import { Greeting } from './Greeting';
import { RevealContext } from './MessageScrollView';
import { ReplyMessage } from './ReplyMessage';
import { RequestBubble } from './RequestBubble';
import { TypingIndicator } from './TypingIndicator';

/** The chat library inserts the items that have no entry. */
type ListItem = { entry: ChatEntry } | { entry?: undefined; type: 'dateHeader'; text: string };

/** Keeps a one-line request visible above a reply that is taller than the list. */
const REQUEST_ROW_HEIGHT = 60;

function isListItem(item: unknown): item is ListItem {
  return typeof item === 'object' && item !== null && ('entry' in item || 'text' in item);
}

function renderItem(item: ListItem) {
  if (!item.entry) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {item.text}
      </Text>
    );
  }
  switch (item.entry.kind) {
    case 'request':
      return <RequestBubble text={item.entry.text} />;
    case 'reply':
      return <ReplyMessage message={item.entry.message} isLatest={item.entry.isLatest} />;
    case 'typing':
      return <TypingIndicator />;
    case 'greeting':
      return <Greeting />;
  }
}

/** Text and warnings come first and must be seen. A bare card is shown from its Confirm button. */
function startsWithText(entry?: ChatEntry): boolean {
  return entry?.kind === 'reply' && Boolean(entry.message.text || entry.message.notes.length);
}

/**
 * Replaces the library's message cell, which is at most 77% wide and is one accessibility element,
 * so that a screen reader could not reach a card's buttons. The library mistypes `item`.
 */
export function MessageCell({ item, index, style, onLayout }: CellRendererProps<unknown>) {
  const revealDistance = use(RevealContext);
  const isRevealedRef = useRef(index > 0);

  if (!isListItem(item)) return null;
  const { entry } = item;

  function handleLayout(event: LayoutChangeEvent) {
    onLayout?.(event);
    if (isRevealedRef.current) return;
    isRevealedRef.current = true;
    revealDistance(
      startsWithText(entry) ? event.nativeEvent.layout.height + REQUEST_ROW_HEIGHT : 0,
    );
  }

  return (
    <View style={[style, styles.cell]} onLayout={handleLayout}>
      {renderItem(item)}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: 6 },
});
