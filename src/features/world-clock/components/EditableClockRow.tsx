import ArrowDownIcon from '@material-symbols/svg-400/rounded/arrow_downward.svg';
import ArrowUpIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/do_not_disturb_on-fill.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClockCity } from '@/domain/world-clock';
import { usePlaceName } from '@/features/places';
import { IconButton, Text } from '@/shared/ui';

type Props = {
  city: ClockCity;
  isFirst: boolean;
  isLast: boolean;
  onMove: (step: -1 | 1) => void;
  onDelete: () => void;
};

export function EditableClockRow({ city, isFirst, isLast, onMove, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const name = usePlaceName(city);

  return (
    <View style={styles.row}>
      <IconButton
        icon={RemoveIcon}
        color="danger"
        accessibilityLabel={`${t('common.delete')}, ${name}`}
        onPress={onDelete}
      />
      <Text variant="heading" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon={ArrowUpIcon}
        size={22}
        accessibilityLabel={`${t('worldClock.moveUp')}, ${name}`}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        size={22}
        accessibilityLabel={`${t('worldClock.moveDown')}, ${name}`}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, paddingLeft: 14, paddingRight: 6, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginLeft: 10 },
});
