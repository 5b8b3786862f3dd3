import { StyleSheet, View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinDetails } from '@/utils/format';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  toast: ToastConfigParams<{ action?: ButtonAction }>;
}

export function ToastCard({ icon, tone, toast }: ToastCardProps) {
  const { text1: title, text2: message, isVisible } = toast;
  const { action } = toast.props;
  useAnnouncement(isVisible ? joinDetails([title, message]) : null);

  if (!title) return null;

  // The library keeps a hidden toast mounted, off screen.
  return (
    <View testID="toast" aria-hidden={!isVisible} style={styles.toast}>
      <ListGroup tone={tone}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={message}
          showChevron={false}
          action={action && <Button variant="text" size="compact" {...action} />}
          onPress={toast.hide}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
});
