import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('tour.progress', { pageNumber: pageIndex + 1, pageCount });

  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? colors.brand : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 24 },
});
