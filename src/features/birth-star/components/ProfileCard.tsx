import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BirthStarProfile } from '@/domain/birth-star';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import { useAppNavigation } from '@/shared/navigation';
import { Card, FittedText, Icon, Text, Touchable } from '@/shared/ui';

import { HeroCard } from './HeroCard';
import { StarRing } from './StarRing';

type Props = PropsWithChildren<{ profile: BirthStarProfile; caption?: string }>;

/** The first character with its combining marks. Consonants that an Indic virama joins count as one character. */
const INITIAL_PATTERN = /^(?:.[\u094d\u09cd\u0bcd\u0c4d\u0ccd\u0d4d])*.\p{M}*/u;

/** A profile's label and stored star, which open its result, above `children`. */
export function ProfileCard({ profile, caption, children }: Props): ReactElement {
  const { formatStar } = useBirthFormatters();
  const navigation = useAppNavigation();
  const { id, label, nakshatraIndex, moonSignIndex } = profile;
  const star = formatStar(profile);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={[label, star, caption].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('BirthStarResult', { birth: profile, profileId: id })}
        style={styles.header}
      >
        <HeroCard style={styles.thumbnail}>
          <StarRing
            size={42}
            nakshatraIndex={nakshatraIndex}
            moonSignIndices={moonSignIndex === null ? [] : [moonSignIndex]}
            siderealMoonLongitude={null}
          >
            <FittedText weight="semibold" color="onHero" maxWidth={26}>
              {INITIAL_PATTERN.exec(label)?.[0].toUpperCase()}
            </FittedText>
          </StarRing>
        </HeroCard>
        <View style={styles.texts}>
          <Text weight="semibold">{label}</Text>
          <Text variant="caption" weight="medium" color="moon">
            {star}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
        <Icon source={ChevronRightIcon} size={22} color="textMuted" />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { padding: 3, borderRadius: 24 },
  texts: { flex: 1 },
});
