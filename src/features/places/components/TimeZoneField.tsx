import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CityTable } from '@/domain/places';
import { useNow } from '@/platform';
import { formatZoneName } from '@/shared/i18n';
import { ListRow, RowCard } from '@/shared/ui';

import { TimeZonePicker } from './TimeZonePicker';

/** `value` is empty until a zone is suggested or picked. */
type Props = { table: CityTable; value: string; onChange: (timeZone: string) => void };

export function TimeZoneField({ table, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = value === '' ? t('places.coordinates.zoneHint') : `${value} · ${formatZoneName(now, value)}`;

  return (
    <>
      <RowCard>
        <ListRow title={t('places.coordinates.timeZone')} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      </RowCard>
      {isOpen && <TimeZonePicker table={table} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
