import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Birth } from '@/domain/birth-star';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import { createThemedStyles, RADIUS } from '@/shared/theme';
import { Text } from '@/shared/ui';

/** The northern and southern lists have no syllable of this star in common. */
const SHRAVANA_INDEX = 22;

/** The star's four naming syllables. That of the birth pada is filled, and names the pada to a screen reader. */
export function SyllableList({ birth: { nakshatraIndex, pada } }: { birth: Birth }): ReactElement {
  const { t } = useTranslation();
  const { getSyllables } = useBirthFormatters();
  const styles = useStyles();

  return (
    <>
      <View style={styles.list}>
        {getSyllables(nakshatraIndex).map((syllable, syllableIndex) => {
          const isMarked = syllableIndex + 1 === pada;
          return (
            <View
              key={syllableIndex}
              accessible
              aria-label={isMarked ? `${syllable}, ${t('birthStar.pada', { pada })}` : syllable}
              style={[styles.pill, isMarked && styles.markedPill]}
            >
              <Text
                weight={isMarked ? 'semibold' : 'regular'}
                color={isMarked ? 'background' : 'textMuted'}
                align="center"
              >
                {syllable}
              </Text>
            </View>
          );
        })}
      </View>
      {nakshatraIndex === SHRAVANA_INDEX && (
        <Text variant="caption" color="textMuted" align="right">
          {t('birthStar.result.shravanaVariant')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  pill: {
    minWidth: 36,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  markedPill: { backgroundColor: colors.moon },
}));
