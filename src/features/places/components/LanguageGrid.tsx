import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

type Props = { value: Language; onChange: (language: Language) => void };

/** Offers each language in its own script. */
export function LanguageGrid({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} style={styles.grid}>
      {LANGUAGES.map((language) => (
        <Touchable
          key={language}
          role="radio"
          accessibilityLabel={LANGUAGE_NAMES[language]}
          accessibilityLanguage={language}
          aria-checked={language === value}
          onPress={() => onChange(language)}
          style={[styles.option, language === value && styles.selectedOption]}
        >
          <Text language={language} weight="medium" color={language === value ? 'onAccent' : 'text'} align="center">
            {LANGUAGE_NAMES[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: {
    flexGrow: 1,
    minWidth: '23.5%',
    paddingHorizontal: 2,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
