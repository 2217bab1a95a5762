import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Train } from '@/domain/trains';
import { formatTrain } from '@/features/trains/train-text';
import { useRecentSearches } from '@/features/trains/use-recent-searches';
import { useAppNavigation } from '@/shared/navigation';
import { Touchable } from '@/shared/ui';

import { FavouriteButton } from './FavouriteButton';
import { TrainName } from './TrainName';

type Props = PropsWithChildren<{
  train: Train;
  /** What a screen reader announces for `children`. */
  detailLabels?: string[];
}>;

/** A list row that opens the timetable of `train`, with a star beside its name. */
export function TrainRow({ train, detailLabels = [], children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { saveTrain } = useRecentSearches();

  function openTimetable(): void {
    navigation.navigate('TrainDetail', { trainNumber: train.number });
    saveTrain(train);
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={[formatTrain(train), ...detailLabels].join(', ')}
        onPress={openTimetable}
        style={styles.row}
      >
        <View style={styles.name}>
          <TrainName number={train.number} name={train.name} />
        </View>
        {children}
      </Touchable>
      <View style={styles.star}>
        <FavouriteButton train={train} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: 2 },
  name: { paddingRight: 36 },
  star: { position: 'absolute', top: 2, right: -8 },
});
