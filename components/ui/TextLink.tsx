import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small text button for the end of a heading. */
export function TextLink({ label, onPress }: ButtonAction) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="caption" weight="semibold" color="primary" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
