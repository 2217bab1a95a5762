import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findOverlappingRahuKalam } from '@/domain/event-editing';
import type { TimedSchedule } from '@/domain/events';
import { getUtcOffsetMs } from '@/domain/time';
import { useActivePlace } from '@/features/places';
import { useDeviceTimeZone } from '@/platform';
import { formatZoneName, useFormatters } from '@/shared/i18n';
import { createThemedStyles } from '@/shared/theme';
import { Text } from '@/shared/ui';

export function RahuKalamNote({ schedule }: { schedule: TimedSchedule }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const styles = useStyles();
  const place = useActivePlace();
  const deviceTimeZone = useDeviceTimeZone();
  const rahuKalam = place && findOverlappingRahuKalam(schedule, place);
  if (place === null || rahuKalam === null) return null;

  const range = formatTimeRange(rahuKalam, place.timeZone);
  const isInDeviceZone =
    getUtcOffsetMs(rahuKalam.start, place.timeZone) === getUtcOffsetMs(rahuKalam.start, deviceTimeZone);
  const time = isInDeviceZone ? range : `${range} (${formatZoneName(rahuKalam.start, place.timeZone)})`;

  return (
    <View style={styles.note}>
      <View style={styles.dot} />
      <Text aria-live="polite" variant="caption" color="textMuted">
        {t('events.editor.rahuKalam', { time })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { marginTop: -4, paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger },
}));
