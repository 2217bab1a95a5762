import CancelIcon from '@material-symbols/svg-400/rounded/cancel-fill.svg';
import SearchIcon from '@material-symbols/svg-400/rounded/search.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/shared/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

/** `label` is also the placeholder. */
type Props = TextInputProps & { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.box}>
      <Icon source={SearchIcon} size={22} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CancelIcon}
          size={20}
          color="textMuted"
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 8 },
}));
