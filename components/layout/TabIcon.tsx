import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TabIconProps {
  icon: IconName;
  focusedIcon: IconName;
  focused: boolean;
  hasAlert?: boolean;
}

export function TabIcon({ icon, focusedIcon, focused, hasAlert }: TabIconProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: focused ? colors.primaryTint : colors.surface }]}>
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'primary' : 'textMuted'}
      />
      {hasAlert && <View style={[styles.dot, { backgroundColor: colors.danger }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: { position: 'absolute', top: 2, right: 9, width: 7, height: 7, borderRadius: radii.pill },
});
