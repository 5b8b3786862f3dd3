import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function CentrePickerHeading() {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Logo size={64} />
      <Text variant="title" role="heading">
        {t('centres.pickerTitle')}
      </Text>
      <Text variant="message" color="textMuted">
        {t('centres.pickerSubtitle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
