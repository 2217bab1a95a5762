import CrescentIcon from '@material-symbols/svg-400/rounded/bedtime-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeBirthStar } from '@/domain/almanac';
import { useNow } from '@/platform';
import { Icon, Text } from '@/shared/ui';

import { HeroCard } from './HeroCard';
import { StarRing } from './StarRing';

/** Says what a birth star is, beside a ring that shows the Moon's current position. */
export function FinderIntro(): ReactElement {
  const { t } = useTranslation();
  const { nakshatraIndex, moonSignIndex, siderealMoonLongitude } = computeBirthStar(useNow());

  return (
    <HeroCard style={styles.card}>
      <StarRing
        size={84}
        nakshatraIndex={nakshatraIndex}
        moonSignIndices={[moonSignIndex]}
        siderealMoonLongitude={siderealMoonLongitude}
      >
        <Icon source={CrescentIcon} size={32} color="moonIlluminated" />
      </StarRing>
      <Text weight="medium" color="onHero" style={styles.text}>
        {t('birthStar.form.intro')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1 },
});
