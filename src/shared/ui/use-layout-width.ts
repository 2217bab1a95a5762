import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of a view, 0 before its first layout, and the `onLayout` handler to give that view. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
