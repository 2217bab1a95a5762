import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/shared/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type Props = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, for a field whose purpose the screen already shows. */
  isLabelHidden?: boolean;
  error?: string;
  /** Rendered inside the field, after the text: a clear button, for example. */
  trailing?: ReactNode;
  /** Rendered inside the field, below the text: a character counter, for example. */
  footer?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  trailing,
  footer,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <View style={styles.inputRow}>
          <TextInput
            aria-label={label}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, style]}
          />
          {trailing}
        </View>
        {footer}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  box: { borderWidth: 1, borderColor: colors.surface, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: 15, paddingVertical: 12 },
}));
