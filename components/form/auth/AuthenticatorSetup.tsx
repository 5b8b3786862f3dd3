import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Schema } from '@/utils/api/types';

interface AuthenticatorSetupProps {
  enrolment: Schema<'AuthenticatorEnrolment'>;
}

export function AuthenticatorSetup({ enrolment: { secret, uri } }: AuthenticatorSetupProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function openAuthenticator() {
    openURL(uri).catch(() =>
      Toast.show({ type: 'error', text1: t('auth.enrol.noApp'), text2: t('auth.enrol.noAppHint') }),
    );
  }

  async function copySecret() {
    await setStringAsync(secret);
    Toast.show({ type: 'success', text1: t('auth.enrol.keyCopied') });
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('auth.enrol.qrCode')}
        style={[styles.qrCode, { borderColor: colors.border }]}
      >
        <QRCode value={uri} size={184} quietZone={spacing.lg} />
      </View>
      <View style={[styles.keyRow, { backgroundColor: colors.background }]}>
        <View style={styles.key}>
          <Text variant="caption" color="textMuted">
            {t('auth.enrol.key')}
          </Text>
          <Text selectable weight="semibold" testID="setup-key">
            {secret.match(/.{1,4}/g)?.join(' ')}
          </Text>
        </View>
        <IconButton
          icon="content-copy"
          accessibilityLabel={t('auth.enrol.copyKey')}
          onPress={copySecret}
        />
      </View>
      <Button
        variant="tonal"
        icon="open-in-new"
        label={t('auth.enrol.openApp')}
        onPress={openAuthenticator}
      />
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
  keyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  key: { flex: 1 },
});
