import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUtcOffsetMs } from '@/domain/time';
import { RAIL_TIME_ZONE } from '@/domain/trains';
import { useDeviceTimeZone, useNow } from '@/platform';
import { Text } from '@/shared/ui';

/** Names the zone of railway times when the device's clock differs from it. */
export function TimeZoneNote(): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const deviceTimeZone = useDeviceTimeZone();
  if (getUtcOffsetMs(now, deviceTimeZone) === getUtcOffsetMs(now, RAIL_TIME_ZONE)) return null;

  return (
    <Text variant="caption" color="textMuted">
      {t('trains.timeZoneNote')}
    </Text>
  );
}
