import { StyleSheet, View, type ViewProps } from 'react-native';

import { sizes } from '@/constants/theme';

/** Limits its content to a readable width, centred, on tablets. */
export function ContentColumn({ style, ...props }: ViewProps) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
});
