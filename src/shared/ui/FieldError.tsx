import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon source={ErrorIcon} size={18} color="danger" />
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, flexDirection: 'row', gap: 6 },
});
