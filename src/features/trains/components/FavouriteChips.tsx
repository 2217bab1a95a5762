import StarFilledIcon from '@material-symbols/svg-400/rounded/star-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { FavouriteTrain } from '@/domain/trains';
import { formatTrain } from '@/features/trains/train-text';
import { useFavourites } from '@/features/trains/use-favourites';
import { useTimetable } from '@/features/trains/use-timetable';
import { useAppNavigation } from '@/shared/navigation';
import { PAGE_MARGIN } from '@/shared/theme';
import { Chip } from '@/shared/ui';

/** The origin in a name such as "Mumbai Central - New Delhi Tejas Rajdhani Express", which is wider than the screen. */
const ORIGIN_PREFIX = /^.+? - /;

function FavouriteChip({ favourite }: { favourite: FavouriteTrain }): ReactElement {
  const { trainNumber, name, savedTimetable } = favourite;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = formatTrain({ number: trainNumber, name: name.replace(ORIGIN_PREFIX, '') });
  // Downloads the offline copy of a train that was starred in a list.
  useTimetable(trainNumber, { enabled: savedTimetable === null });

  return (
    <Chip
      icon={StarFilledIcon}
      iconColor="sun"
      label={label}
      accessibilityLabel={t('trains.favourites.label', { train: label })}
      onPress={() => navigation.navigate('TrainDetail', { trainNumber })}
    />
  );
}

export function FavouriteChips(): ReactElement {
  const favourites = useFavourites();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {favourites.map((favourite) => (
        <FavouriteChip key={favourite.trainNumber} favourite={favourite} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: PAGE_MARGIN, gap: 8 },
});
