import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const COMPACT_FONT_SCALE = 1.3;

/** The largest font scale that `Text` applies, or `undefined` for no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** A view that limits font scaling because its layout cannot grow: a grid, title bar, tab bar or chart. */
export function CompactView(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View testID="compact-view" {...viewProps} />
    </MaxFontScaleContext>
  );
}
