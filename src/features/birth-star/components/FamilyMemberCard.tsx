import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeDayElements, type ElementSpan } from '@/domain/almanac';
import { type BirthStarProfile, findChandrashtama, getTara, type TaraQuality } from '@/domain/birth-star';
import type { GeoLocation } from '@/domain/places';
import type { Instant, IsoDate } from '@/domain/time';
import { useBirthFormatters } from '@/features/birth-star/use-birth-formatters';
import type { Tone } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { FactorTile } from './FactorTile';
import { ProfileCard } from './ProfileCard';

type Props = { profile: BirthStarProfile; date: IsoDate; place: GeoLocation };

const QUALITY_TONES: Record<TaraQuality, Tone> = { favourable: 'accent', unfavourable: 'sun', mixed: 'raised' };

/** One person's tarabalam for each star of the day, and chandrashtama. */
export function FamilyMemberCard(props: Props): ReactElement {
  return (
    <ProfileCard profile={props.profile}>
      <TaraTiles {...props} />
      <ChandrashtamaStatus {...props} />
    </ProfileCard>
  );
}

function TaraTiles({ profile, date, place }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOnDate } = useBirthFormatters();
  const formatTime = (instant: Instant): string => formatTimeOnDate(instant, place.timeZone, date);
  const dayStars = computeDayElements(date, place).nakshatra;

  function describeTime(star: ElementSpan): string {
    if (dayStars.length === 1) return t('birthStar.span.allDay');
    if (star === dayStars.at(-1)) return t('birthStar.span.from', { time: formatTime(star.start) });
    return t('birthStar.span.until', { time: formatTime(star.end) });
  }

  return (
    <View style={styles.tiles}>
      {dayStars.map((star) => {
        const { index, quality } = getTara(profile.nakshatraIndex, star.index);
        const title = `${t(`birthStar.taras.${index - 1}`)} · ${t(`birthStar.family.quality.${quality}`)}`;
        return <FactorTile key={star.index} tone={QUALITY_TONES[quality]} title={title} caption={describeTime(star)} />;
      })}
    </View>
  );
}

function ChandrashtamaStatus({ profile: { moonSignIndex }, date, place: { timeZone } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useBirthFormatters();

  if (moonSignIndex === null) {
    return (
      <Text variant="small" color="textMuted">
        {t('birthStar.family.signRequired')}
      </Text>
    );
  }

  const chandrashtama = findChandrashtama(moonSignIndex, date, timeZone);
  const range = formatDateTimeRange(chandrashtama, timeZone);
  if (chandrashtama.overlapsDate) {
    return <FactorTile tone="danger" title={t('birthStar.family.chandrashtama')} caption={range} />;
  }
  return <Text variant="small" color="textMuted">{`${t('birthStar.family.nextChandrashtama')}: ${range}`}</Text>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
