import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Five labels share the width of a small phone, so they cannot grow as far as other text. */
const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: Math.max(insets.bottom, spacing.xs),
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarAccessibilityLabel } = descriptors[route.key].options;
          const focused = index === state.index;
          const color = focused ? 'primary' : 'textMuted';

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel ?? title}
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused, color: colors[color], size: 24 })}
              <Text
                variant="badge"
                color={color}
                weight={focused ? 'semibold' : 'medium'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                numberOfLines={1}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 2 },
});
