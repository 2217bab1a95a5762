import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { LabelValueLayout, Row } from './Row';
import { Text } from './Text';

type Props = PropsWithChildren<{
  label: string;
  value?: string;
  caption?: string;
  onPress?: () => void;
  /** How a pressable row shows its action: a chevron for navigation, or an icon by the label for an explanation. */
  indicator?: 'chevron' | 'info';
}>;

/** A fact: a muted label, with a semibold value and its caption, or `children`, on the right. */
export function DetailRow({ label, value, caption, onPress, indicator = 'chevron', children }: Props): ReactElement {
  return (
    <Row
      labelParts={[label, value, caption]}
      onPress={onPress}
      chevronColor={indicator === 'info' ? null : 'textMuted'}
    >
      <LabelValueLayout>
        <View style={styles.label}>
          <Text color="textMuted">{label}</Text>
          {onPress && indicator === 'info' && <Icon source={InfoIcon} size={15} color="textMuted" />}
        </View>
        <View style={styles.value}>
          {value !== undefined && (
            <Text weight="semibold" align="right">
              {value}
            </Text>
          )}
          {children}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted" align="right" style={styles.caption}>
            {caption}
          </Text>
        )}
      </LabelValueLayout>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  caption: { width: '100%' },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
