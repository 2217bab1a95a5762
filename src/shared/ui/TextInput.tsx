import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { type FontWeight, getFontStyle, type TextVariant, useColors, useTheme } from '@/shared/theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & { variant?: TextVariant; weight?: FontWeight };

/** An undecorated input in the theme's typeface and colours. */
export function TextInput({
  variant = 'body',
  weight = 'regular',
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { language, colorScheme } = useTheme();
  const colors = useColors();
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = getFontStyle(language, variant, weight);

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[fontStyle, { color: colors.text }, inputProps.multiline && { lineHeight, verticalAlign: 'top' }, style]}
    />
  );
}
