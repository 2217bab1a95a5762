import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';

type Props = { hasMarker?: boolean; isOrigin?: boolean; isTerminus?: boolean };

const MARKER_SIZE = 14;

/** One row's part of the route line. It stretches to the height of the row. */
export function TimelineSegment({ hasMarker, isOrigin, isTerminus }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.segment}>
      <View style={[styles.upperLine, isOrigin && styles.hiddenLine]} />
      {hasMarker && <View style={[styles.marker, (isOrigin || isTerminus) && styles.filledMarker]} />}
      <View style={[styles.lowerLine, isTerminus && styles.hiddenLine]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { width: MARKER_SIZE, marginRight: 14, alignSelf: 'stretch', alignItems: 'center' },
  // The height aligns the marker with the station name.
  upperLine: { height: 13, width: 2, backgroundColor: colors.accent },
  lowerLine: { flex: 1, width: 2, backgroundColor: colors.accent },
  hiddenLine: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  filledMarker: { backgroundColor: colors.accent },
}));
