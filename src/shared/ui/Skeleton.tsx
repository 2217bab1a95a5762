import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { useColors } from '@/shared/theme';

/** Wraps `SkeletonBlock`s laid out in the shape of the content that is loading. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </View>
  );
}

type BlockProps = { width: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({ width, height = 14, radius = 7 }: BlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
