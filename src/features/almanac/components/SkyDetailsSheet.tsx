import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeSkyDetails, findNextFullMoon, findNextNewMoon } from '@/domain/almanac';
import { containsInstant, getCivilDay } from '@/domain/time';
import type { DayProps } from '@/features/almanac/day-props';
import { useDayFormatters } from '@/features/almanac/use-day-formatters';
import { useNow } from '@/platform';
import { useFormatters } from '@/shared/i18n';
import { DetailRow, RowCard, Sheet, Text } from '@/shared/ui';

import { DayLengthRow } from './DayLengthRow';
import { DirectionRow } from './DirectionRow';

export function SkyDetailsSheet({ date, place, onClose }: DayProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatInstant, formatInterval } = useDayFormatters(date, place);
  const now = useNow();
  const details = computeSkyDetails(date, place);
  const civilDay = getCivilDay(date, place.timeZone);
  const searchStart = containsInstant(civilDay, now) ? now : civilDay.start;

  return (
    <Sheet title={t('almanac.sky.title')} onClose={onClose}>
      <RowCard>
        <DetailRow label={t('almanac.details.brahmaMuhurta')} value={formatInterval(details.brahmaMuhurta)} />
        <DetailRow label={t('almanac.details.dawn')} value={formatInstant(details.dawn)} />
        <DetailRow label={t('almanac.details.solarNoon')} value={formatInstant(details.solarNoon)} />
        <DetailRow label={t('almanac.details.dusk')} value={formatInstant(details.dusk)} />
        <DayLengthRow lengthMs={details.dayLengthMs} changeMs={details.dayLengthChangeMs} />
      </RowCard>
      {details.directions.length > 0 && (
        <RowCard>
          {details.directions.map((direction) => (
            <DirectionRow key={direction.instant} {...direction} />
          ))}
        </RowCard>
      )}
      <RowCard>
        <DetailRow
          label={t('almanac.details.nextFullMoon')}
          value={formatDateTime(findNextFullMoon(searchStart), place.timeZone)}
        />
        <DetailRow
          label={t('almanac.details.nextNewMoon')}
          value={formatDateTime(findNextNewMoon(searchStart), place.timeZone)}
        />
      </RowCard>
      <Text variant="caption" color="textMuted">
        {t('almanac.details.convention')}
      </Text>
    </Sheet>
  );
}
