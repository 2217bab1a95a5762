import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHolidayCoverage } from '@/domain/holidays';
import { useHolidayTable } from '@/features/holidays/use-holiday-table';
import { Banner } from '@/shared/ui';

/** Says so when the holiday table lacks some or all holidays of `year`. */
export function HolidayCoverageNote({ year }: { year: number }): ReactElement | null {
  const { t } = useTranslation();
  const table = useHolidayTable();
  if (!table) return null;

  const coverage = getHolidayCoverage(table, year);
  if (coverage === 'full') return null;

  const message = t(`holidays.coverage.${coverage}`, { year, coveredYears: table.movableFeastYears.join('–') });
  return <Banner icon={InfoIcon} tone="neutral" message={message} />;
}
