import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type CalendarEntry, Touchable } from '@/shared/ui';

type Props = PropsWithChildren<{
  entry: CalendarEntry;
  accessibilityLabel: string;
  /** Called for an entry that has no action of its own. */
  onDefaultPress?: () => void;
  style: StyleProp<ViewStyle>;
}>;

/** Runs an entry's action, or opens its sheet. */
export function EntryButton({ entry, accessibilityLabel, onDefaultPress, style, children }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onPress = entry.renderSheet ? () => setIsSheetOpen(true) : (entry.onPress ?? onDefaultPress);

  if (!onPress) {
    return (
      <View accessible style={style}>
        {children}
      </View>
    );
  }

  return (
    <>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={style}>
        {children}
      </Touchable>
      {isSheetOpen && entry.renderSheet?.(() => setIsSheetOpen(false))}
    </>
  );
}
