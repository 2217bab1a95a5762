import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BirthResult } from '@/features/birth-star/use-birth-result';
import { Text } from '@/shared/ui';

import { HeroCard } from './HeroCard';
import { StarRing } from './StarRing';

const RING_SIZE = 248;

/** A longer name does not fit inside the ring at the display size. No name has room for font scaling. */
const MAX_DISPLAY_NAME_LENGTH = 7;

export function ResultHero({ result }: { result: BirthResult }): ReactElement {
  const { t } = useTranslation();
  const { birth, details, possibleMoonSignIndices, siderealMoonLongitude, starName } = result;

  return (
    <HeroCard style={styles.card}>
      <StarRing
        size={RING_SIZE}
        nakshatraIndex={birth.nakshatraIndex}
        moonSignIndices={possibleMoonSignIndices}
        siderealMoonLongitude={siderealMoonLongitude}
      >
        <Text variant="caption" color="textMuted" align="center">
          {t('birthStar.result.position', { index: birth.nakshatraIndex })}
        </Text>
        <Text
          role="heading"
          variant={starName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          color="onHero"
          align="center"
          allowFontScaling={false}
        >
          {starName.replace(' ', '\n')}
        </Text>
        <Text weight="semibold" color="sunText" align="center">
          {birth.pada === null ? t('birthStar.result.padaUnknown') : t('birthStar.pada', { pada: birth.pada })}
        </Text>
      </StarRing>
      <Text variant="caption" align="center">
        {details}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, alignItems: 'center', gap: 6 },
});
