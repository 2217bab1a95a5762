import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AMAVASYA_INDEX, getLunarDayNumber, PURNIMA_INDEX } from '@/domain/almanac';
import { MoonDisc, Text } from '@/shared/ui';

type Props = { tithiIndex: number; latitude: number; isInMonth: boolean };

/** The printed lunar-day number, beside a glyph of the phase at the end of that tithi. */
export const LunarDayMark = memo(function LunarDayMark({ tithiIndex, latitude, isInMonth }: Props): ReactElement {
  const illuminatedFraction = (1 - Math.cos((2 * Math.PI * tithiIndex) / AMAVASYA_INDEX)) / 2;
  const isEmphasized = isInMonth && (tithiIndex === PURNIMA_INDEX || tithiIndex === AMAVASYA_INDEX);

  return (
    <View style={styles.row}>
      <View style={!isInMonth && styles.outsideMonth}>
        <MoonDisc
          size={11}
          illuminatedFraction={illuminatedFraction}
          isWaxing={tithiIndex <= PURNIMA_INDEX}
          latitude={latitude}
          isMuted={!isEmphasized}
        />
      </View>
      <Text
        variant="small"
        language="en"
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'moon' : 'textMuted'}
      >
        {getLunarDayNumber(tithiIndex)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  outsideMonth: { opacity: 0.45 },
});
