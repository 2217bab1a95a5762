import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '@/shared/theme';

import { CompactView } from './CompactView';
import { Text } from './Text';
import { useLayoutWidth } from './use-layout-width';

type Props = { title: string | ReactElement; left?: ReactNode; right?: ReactNode };

/** A title between two optional controls. It is centred on the bar while it fits. */
export function TitleBar({ title, left, right }: Props): ReactElement {
  const [leftWidth, onLeftLayout] = useLayoutWidth();
  const [rightWidth, onRightLayout] = useLayoutWidth();

  return (
    <CompactView style={styles.bar}>
      <View onLayout={onLeftLayout} style={styles.side}>
        {left}
      </View>
      <View style={[styles.spacer, { width: Math.max(0, rightWidth - leftWidth) }]} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.spacer, { width: Math.max(0, leftWidth - rightWidth) }]} />
      <View onLayout={onRightLayout} style={styles.side}>
        {right}
      </View>
    </CompactView>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: PAGE_MARGIN, flexDirection: 'row', alignItems: 'center' },
  side: { minWidth: 34, flexDirection: 'row', alignItems: 'center' },
  spacer: { flexShrink: 100_000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, flexDirection: 'row', justifyContent: 'center' },
});
