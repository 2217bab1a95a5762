import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeAlmanacDay, getKetuLongitude, getSignIndex } from '@/domain/almanac';
import type { DayProps } from '@/features/almanac/day-props';
import { usePanchangFacts } from '@/features/almanac/use-panchang-facts';
import { useFormatters } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { DetailRow, ListRow, RowCard } from '@/shared/ui';

export function LunarCard({ date, place }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { getSignName } = useFormatters();
  const navigation = useAppNavigation();
  const facts = usePanchangFacts(date, place);
  const { rahuLongitude } = computeAlmanacDay(date, place);
  const nodeSigns = [rahuLongitude, getKetuLongitude(rahuLongitude)].map(getSignIndex).map(getSignName);

  return (
    <RowCard>
      <DetailRow {...facts.tithi} />
      <DetailRow {...facts.nakshatra} />
      <DetailRow label={`${t('names.terms.rahu')} · ${t('names.terms.ketu')}`} value={nodeSigns.join(' · ')} />
      <ListRow
        title={t('almanac.fullAlmanac')}
        actionColor="accent"
        onPress={() => navigation.navigate('Almanac', { date })}
      />
    </RowCard>
  );
}
