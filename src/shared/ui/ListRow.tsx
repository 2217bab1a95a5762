import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelValueLayout, Row } from './Row';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Muted text on the right, such as the current value of a setting. */
  value?: string;
  /** Makes the title a coloured link or action. */
  actionColor?: 'accent' | 'danger';
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`: screen readers cannot reach nested controls. */
  trailing?: ReactNode;
  /** What a screen reader announces for `trailing` in a pressable row. */
  trailingLabel?: string;
  onPress?: () => void;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  actionColor,
  leading,
  trailing,
  trailingLabel,
  onPress,
  hasChevron = true,
}: Props): ReactElement {
  return (
    <Row
      labelParts={[title, subtitle, value, trailingLabel]}
      onPress={onPress}
      chevronColor={hasChevron ? actionColor : null}
    >
      {leading}
      <LabelValueLayout>
        <View style={subtitle === undefined ? styles.title : styles.titleWithSubtitle}>
          <Text weight={actionColor ? 'semibold' : 'medium'} color={actionColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && <Text color="textMuted">{value}</Text>}
        {trailing}
      </LabelValueLayout>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  titleWithSubtitle: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
