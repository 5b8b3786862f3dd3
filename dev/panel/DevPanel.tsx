import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Icon, Sheet, Touchable } from '@/components';
import { radii, sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTheme } from '@/hooks/useTheme';

import { DemoLogins } from './DemoLogins';
import { FaultSwitch } from './FaultSwitch';
import { LastSmsCode } from './LastSmsCode';

export function DevPanel() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <BottomSheetModalProvider>
      {user ? (
        // As narrow as the screen padding, so that it covers no content.
        <Touchable
          aria-label="Dev panel"
          onPress={() => setIsOpen(true)}
          style={[styles.edgeTab, { backgroundColor: colors.sleep }]}
        >
          <Icon name="wrench" size={12} color="surface" />
        </Touchable>
      ) : (
        <Button
          label="Demo logins and SMS code"
          icon="wrench"
          variant="outline"
          size="compact"
          onPress={() => setIsOpen(true)}
          style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
        />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev panel">
        <LastSmsCode />
        <DemoLogins />
        <FaultSwitch />
      </Sheet>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignSelf: 'center' },
  edgeTab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: spacing.lg,
    height: sizes.microphone,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.tile,
    borderBottomLeftRadius: radii.tile,
  },
});
