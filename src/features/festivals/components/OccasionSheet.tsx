import AddIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findSolarDay, type Occasion } from '@/domain/almanac/regional';
import type { NamedLocation } from '@/domain/places';
import { listOccasionDetails } from '@/features/festivals/occasion-details';
import { explainReason, getSubjectName } from '@/features/festivals/reason-text';
import { useRegionalDateLabel } from '@/features/festivals/use-regional-labels';
import { usePlaceName } from '@/features/places';
import { useForeignZoneName, useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button, Card, DetailRow, RowCard, Sheet, Text } from '@/shared/ui';

import { OccasionTimeline } from './OccasionTimeline';

type Props = { title: string; occasion: Occasion; place: NamedLocation; onClose: () => void };

const DAY_BEFORE_MINUTES = 1440;

/** Says why a festival or observance falls on its date, and offers to add it as an event with a reminder. */
export function OccasionSheet({ title, occasion, place, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const context = { ...useFormatters(), t, place };
  const placeName = usePlaceName(place);
  const { date, reason } = occasion;
  const regionalDate = useRegionalDateLabel(date);
  const details = listOccasionDetails(occasion, context);
  const { isPolar } = findSolarDay(date, place);
  const zoneName = useForeignZoneName(date, place);
  const zoneNote = zoneName && t('festivals.sheet.zone', { place: placeName, zone: zoneName });

  function openEventEditor(): void {
    const detailLines = details.map(({ label, value }) => `${label}: ${value}`);
    const notes = (zoneNote ? [...detailLines, zoneNote] : detailLines).join('\n');
    onClose();
    navigation.navigate('EventEditor', { date, title, notes, allDay: true, reminderMinutes: DAY_BEFORE_MINUTES });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <Text weight="medium" align="center">
          {context.formatDate(date, 'full')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {regionalDate}
        </Text>
      </View>
      <Card style={styles.reason}>
        <Text role="heading" variant="caption" weight="medium" color="textMuted">
          {t('festivals.sheet.why')}
        </Text>
        <Text weight="medium">{explainReason(reason, placeName, context)}</Text>
        {isPolar && (
          <Text variant="caption" color="textMuted">
            {t('festivals.sheet.polar')}
          </Text>
        )}
        <OccasionTimeline occasion={occasion} subjectName={getSubjectName(reason, context)} place={place} />
      </Card>
      <RowCard>
        {details.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowCard>
      {zoneNote && (
        <Text variant="caption" color="textMuted">
          {zoneNote}
        </Text>
      )}
      <Button label={t('common.addToCalendar')} icon={AddIcon} onPress={openEventEditor} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { gap: 4 },
});
