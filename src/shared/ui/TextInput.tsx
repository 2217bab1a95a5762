import {
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { ANIMATION_MS, type FontWeight, getFontStyle, type TextVariant, useColors, useTheme } from '@/shared/theme';

type Input = ComponentRef<typeof NativeTextInput>;

export type TextInputProps = ComponentProps<typeof NativeTextInput> & { variant?: TextVariant; weight?: FontWeight };

/** An undecorated input in the theme's typeface and colours. */
export function TextInput({
  variant = 'body',
  weight = 'regular',
  autoFocus,
  ref,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { language, colorScheme } = useTheme();
  const colors = useColors();
  // iOS misaligns the text of a single-line input that has a line height.
  const { lineHeight, ...fontStyle } = getFontStyle(language, variant, weight);
  const [input, setInput] = useState<Input | null>(null);
  useImperativeHandle<Input | null, Input | null>(ref, () => input, [input]);

  // In a modal, Android's own autoFocus runs before the window has focus, and the keyboard stays closed.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => input?.focus(), ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [autoFocus, input]);

  return (
    <NativeTextInput
      ref={setInput}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...inputProps}
      style={[fontStyle, { color: colors.text }, inputProps.multiline && { lineHeight, verticalAlign: 'top' }, style]}
    />
  );
}
