import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeAlmanacDay, computeMoonPhase, getRahuKalam } from '@/domain/almanac';
import type { DayProps } from '@/features/almanac/day-props';
import { useDayFormatters } from '@/features/almanac/use-day-formatters';
import { useActivePlace, usePlaceName } from '@/features/places';
import { useToday } from '@/platform';
import { useForeignZoneName, useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Card, MoonDisc, Text, Touchable } from '@/shared/ui';

/** The card under the month grid. */
export function TodaySummary(): ReactElement | null {
  const place = useActivePlace();
  const today = useToday();
  return place && <SummaryCard date={today} place={place} />;
}

function SummaryCard({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { getFullTithiName, getNakshatraName } = useFormatters();
  const { formatInterval } = useDayFormatters(date, place);
  const navigation = useAppNavigation();
  const placeName = usePlaceName(place);
  const zoneName = useForeignZoneName(date, place);
  const { tithiIndex, nakshatraIndex, segments } = computeAlmanacDay(date, place);
  const rahuKalam = getRahuKalam(segments);

  const overline = [t('dates.today'), placeName, zoneName].filter(Boolean).join(' · ');
  const title = `${getFullTithiName(tithiIndex)} · ${getNakshatraName(nakshatraIndex)}`;
  const caption = rahuKalam && `${t('names.terms.rahuKalam')} ${formatInterval(rahuKalam)}`;

  return (
    <Touchable
      accessibilityLabel={[overline, title, caption].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Day', { date })}
    >
      <Card style={styles.card}>
        <MoonDisc size={48} latitude={place.lat} {...computeMoonPhase(date, place)} />
        <View style={styles.texts}>
          <Text variant="small" color="textMuted">
            {overline}
          </Text>
          <Text weight="semibold">{title}</Text>
          {caption !== null && (
            <Text variant="caption" color="danger">
              {caption}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
