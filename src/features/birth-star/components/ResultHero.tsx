import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BirthResult } from '@/features/birth-star/use-birth-result';
import { FittedText, Text } from '@/shared/ui';

import { HeroCard } from './HeroCard';
import { StarRing } from './StarRing';

const RING_SIZE = 248;
const MAX_CAPTION_WIDTH = 124;
const MAX_NAME_WIDTH = 160;

export function ResultHero({ result }: { result: BirthResult }): ReactElement {
  const { t } = useTranslation();
  const { birth, details, possibleMoonSignIndices, siderealMoonLongitude, starName } = result;
  const nameLines = starName.split(' ');

  return (
    <HeroCard style={styles.card}>
      <StarRing
        size={RING_SIZE}
        nakshatraIndex={birth.nakshatraIndex}
        moonSignIndices={possibleMoonSignIndices}
        siderealMoonLongitude={siderealMoonLongitude}
      >
        <FittedText variant="caption" color="textMuted" maxWidth={MAX_CAPTION_WIDTH}>
          {t('birthStar.result.position', { index: birth.nakshatraIndex })}
        </FittedText>
        <FittedText
          role="heading"
          variant={nameLines.length > 1 ? 'title' : 'display'}
          color="onHero"
          maxWidth={MAX_NAME_WIDTH}
        >
          {nameLines.join('\n')}
        </FittedText>
        <FittedText weight="semibold" color="sunText" maxWidth={MAX_CAPTION_WIDTH}>
          {birth.pada === null ? t('birthStar.result.padaUnknown') : t('birthStar.pada', { pada: birth.pada })}
        </FittedText>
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
