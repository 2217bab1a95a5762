import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/shared/theme';
import { Button, RowList, Text } from '@/shared/ui';

type Props = PropsWithChildren<{ title: string; onClear?: () => void }>;

/** Rows under a small heading, such as recent searches. */
export function ListSection({ title, onClear, children }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="caption" weight="medium" color="textMuted">
          {title}
        </Text>
        {onClear && <Button variant="text" label={t('trains.search.clearRecent')} onPress={onClear} />}
      </View>
      <RowList>{children}</RowList>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
