import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { recordUserActivity } from '@/utils/userActivity';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  function handlePress() {
    // A TalkBack activation is not a touch, so ActivityTracker does not see it.
    recordUserActivity();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
