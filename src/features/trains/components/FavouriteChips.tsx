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

function FavouriteChip({
  favourite: { trainNumber, name, savedTimetable },
}: {
  favourite: FavouriteTrain;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = formatTrain({ number: trainNumber, name });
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
