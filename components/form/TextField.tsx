import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useField } from 'formik';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { InsideSheetContext } from '@/components/sheet/InsideSheetContext';
import { Icon, type IconName } from '@/components/ui/Icon';
import { fontFamilies, MAX_FONT_SCALE, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { recordUserActivity } from '@/utils/userActivity';

import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  name: string;
  label: string;
  icon?: IconName;
  hint?: string;
  trailing?: ReactNode;
  /** Not attached inside a sheet, whose input has its own ref type. */
  ref?: Ref<TextInput>;
}

export function TextField({ name, label, icon, hint, trailing, ref, ...props }: TextFieldProps) {
  const { colors } = useTheme();
  const isInsideSheet = use(InsideSheetContext);
  const [isFocused, setIsFocused] = useState(false);
  const [{ value }, meta, { setValue, setTouched }] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;

  const inputProps: TextInputProps = {
    value,
    'aria-label': label,
    accessibilityHint: error ?? hint,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textMuted,
    selectionColor: colors.brand,
    style: [styles.input, props.multiline && styles.multiline, { color: colors.text }],
    onChangeText: (text) => {
      // Presses on the soft keyboard are not touches on the app.
      recordUserActivity();
      void setValue(text);
    },
    onFocus: () => setIsFocused(true),
    onBlur: () => {
      setIsFocused(false);
      void setTouched(true);
    },
    ...props,
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <FieldBox isInvalid={Boolean(error)} isFocused={isFocused} isMultiline={props.multiline}>
        {icon && <Icon name={icon} color="textMuted" />}
        {isInsideSheet ? (
          <BottomSheetTextInput {...inputProps} />
        ) : (
          <TextInput ref={ref} {...inputProps} />
        )}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.message.fontSize,
    // FieldBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    lineHeight: typography.message.lineHeight,
    textAlignVertical: 'top',
  },
});
