import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, RADIUS } from '@/shared/theme';

import { Divider } from './Divider';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** Rows with a hairline between each two. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A card that groups rows. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 16, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  rowCard: { paddingVertical: 0 },
}));
