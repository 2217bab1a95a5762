import LocationIcon from '@material-symbols/svg-400/rounded/location_on.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeAlmanacDay, computeMoonPhase } from '@/domain/almanac';
import { getWeekday, type IsoDate, parseDate } from '@/domain/time';
import type { DayProps } from '@/features/almanac/day-props';
import { useRegionalDateLabel } from '@/features/festivals';
import { useActivePlace, usePlaceName } from '@/features/places';
import { useFormatters } from '@/shared/i18n';
import { CompactView, Icon, MoonDisc, Text } from '@/shared/ui';

export function DayHeading({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const place = useActivePlace();
  const regionalDate = useRegionalDateLabel(date);

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <CompactView>
          <Text
            role="heading"
            variant="display"
          >{`${t(`dates.weekdays.${getWeekday(date)}`)} ${parseDate(date).day}`}</Text>
        </CompactView>
        {regionalDate !== null && (
          <Text variant="caption" weight="medium">
            {regionalDate}
          </Text>
        )}
        {place && <PlaceLine date={date} place={place} />}
      </View>
      {place && <MoonPhaseFigure date={date} place={place} />}
    </View>
  );
}

function PlaceLine({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const placeName = usePlaceName(place);
  const { daylight } = computeAlmanacDay(date, place);
  const daylightText = daylight && t('almanac.daylight', { duration: formatDuration(daylight.end - daylight.start) });

  return (
    <View style={styles.placeLine}>
      <Icon source={LocationIcon} size={17} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {[placeName, daylightText].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function MoonPhaseFigure({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const phase = computeMoonPhase(date, place);
  const percent = Math.round(phase.illuminatedFraction * 100);
  const label = t(phase.isWaxing ? 'almanac.moonWaxing' : 'almanac.moonWaning', { percent });

  return (
    <CompactView accessible role="img" aria-label={label} style={styles.moon}>
      <MoonDisc size={52} latitude={place.lat} {...phase} />
      <Text variant="small" color="textMuted">{`${percent}%`}</Text>
    </CompactView>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  placeLine: { marginLeft: -2, flexDirection: 'row', gap: 3 },
  moon: { alignItems: 'center', gap: 2 },
});
