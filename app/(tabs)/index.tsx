import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader, Composer, ChatThread, Screen } from '@/components';
import { useChatHistory } from '@/hooks/useChatHistory';

export default function ChatScreen() {
  const { query } = useChatHistory();

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      <Screen
        testID="chat-screen"
        headerVariant="tab"
        header={<ChatHeader />}
        scrollable={false}
        updatedAt={query.dataUpdatedAt}
      >
        <ChatThread />
        <Composer />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
