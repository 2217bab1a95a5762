import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listIntegers } from '@/domain/arrays';
import { DropdownButton } from '@/shared/ui/DropdownButton';

import { ChoiceGrid } from './ChoiceGrid';

type Props = { year: number; minYear: number; maxYear: number; onSelect: (year: number) => void };

const YEARS_PER_RANGE = 20;

function getRangeIndex(year: number): number {
  return Math.floor(year / YEARS_PER_RANGE);
}

/** Picks any year in two taps: a range of twenty years, then the year. */
export function YearPicker({ year, minYear, maxYear, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [openRangeIndex, setOpenRangeIndex] = useState<number | null>(null);

  const getFirstYear = (rangeIndex: number): number => Math.max(minYear, rangeIndex * YEARS_PER_RANGE);
  const getLastYear = (rangeIndex: number): number => Math.min(maxYear, (rangeIndex + 1) * YEARS_PER_RANGE - 1);

  function formatRange(rangeIndex: number): string {
    const [firstYear, lastYear] = [getFirstYear(rangeIndex), getLastYear(rangeIndex)];
    return firstYear === lastYear ? String(firstYear) : `${firstYear}–${lastYear}`;
  }

  if (openRangeIndex === null) {
    return (
      <ChoiceGrid
        values={listIntegers(getRangeIndex(minYear), getRangeIndex(maxYear))}
        selectedValue={getRangeIndex(year)}
        columnCount={2}
        getLabel={formatRange}
        onSelect={setOpenRangeIndex}
      />
    );
  }

  return (
    <>
      <View style={styles.range}>
        <DropdownButton
          actionLabel={t('dates.chooseYear')}
          value={formatRange(openRangeIndex)}
          onPress={() => setOpenRangeIndex(null)}
        />
      </View>
      <ChoiceGrid
        values={listIntegers(getFirstYear(openRangeIndex), getLastYear(openRangeIndex))}
        selectedValue={year}
        columnCount={4}
        getLabel={String}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'center' },
});
