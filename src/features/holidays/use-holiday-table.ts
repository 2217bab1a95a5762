import { useQuery } from '@tanstack/react-query';

import { type HolidayTable, loadHolidayTable } from '@/domain/holidays';
import { useSetting } from '@/stores';

/** Returns the table of the holiday country, or `undefined` while it loads. */
export function useHolidayTable(): HolidayTable | undefined {
  const countryCode = useSetting('holidayCountry');
  return useQuery({
    queryKey: ['holidayTable', countryCode],
    queryFn: () => loadHolidayTable(countryCode),
    staleTime: 'static',
  }).data;
}
