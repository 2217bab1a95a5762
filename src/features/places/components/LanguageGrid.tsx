import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Text, Touchable, useLayoutWidth } from '@/shared/ui';

type Props = { value: Language; onChange: (language: Language) => void };

const WIDEST_LABEL_LANGUAGE: Language = 'ml';
const CELL_PADDING = 3;
const MIN_LABEL_MARGIN = 2;

/** Offers each language in its own script, in four equal columns, or in two when a label needs more width. */
export function LanguageGrid({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [gridWidth, onGridLayout] = useLayoutWidth();
  const [labelWidth, onLabelLayout] = useLayoutWidth();
  const minCellWidth = labelWidth + 2 * (CELL_PADDING + MIN_LABEL_MARGIN);
  const cellWidth = 4 * minCellWidth <= gridWidth ? '25%' : '50%';

  return (
    <View role="radiogroup" aria-label={t('settings.language')} onLayout={onGridLayout} style={styles.grid}>
      {LANGUAGES.map((language) => (
        <View key={language} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            role="radio"
            accessibilityLabel={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            aria-checked={language === value}
            onPress={() => onChange(language)}
            style={[styles.option, language === value && styles.selectedOption]}
          >
            <Text
              language={language}
              variant="caption"
              weight="medium"
              color={language === value ? 'onAccent' : 'text'}
              onLayout={language === WIDEST_LABEL_LANGUAGE ? onLabelLayout : undefined}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { margin: -CELL_PADDING, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  option: { flexGrow: 1, alignItems: 'center', borderRadius: RADIUS.button, backgroundColor: colors.surface },
  selectedOption: { backgroundColor: colors.accent },
}));
