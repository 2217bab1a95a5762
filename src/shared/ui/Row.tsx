import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/shared/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  /** The texts that a screen reader announces when the row is pressable. */
  labelParts: (string | undefined)[];
  onPress?: () => void;
  /** `null` hides the chevron of a pressable row. */
  chevronColor?: ColorToken | null;
}>;

/** The frame of `DetailRow` and `ListRow`. */
export function Row({ labelParts, onPress, chevronColor = 'textMuted', children }: Props): ReactElement {
  if (!onPress) return <View style={styles.row}>{children}</View>;

  return (
    <Touchable accessibilityLabel={labelParts.filter(Boolean).join(', ')} onPress={() => onPress()} style={styles.row}>
      {children}
      {chevronColor && (
        <View style={styles.chevron}>
          <Icon source={ChevronRightIcon} size={22} color={chevronColor} />
        </View>
      )}
    </Touchable>
  );
}

/** Lays out a label and its value side by side, and stacks them when they do not fit. */
export function LabelValueLayout({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.labelValue}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  chevron: { marginHorizontal: -6 },
  labelValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
