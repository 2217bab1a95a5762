import { type PropsWithChildren, type ReactElement, type ReactNode, useDeferredValue, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_MS } from '@/shared/theme';

import { useLayoutWidth } from './use-layout-width';

type Props = {
  pageIndex: number;
  pageCount: number;
  onPageIndexChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
  testID: string;
};

/** A released swipe changes the page when its distance, projected ahead by its velocity, reaches this many pixels. */
const SWIPE_THRESHOLD = 90;
const PROJECTION_SECONDS = 0.15;

/** Horizontal pages that follow the finger. Only the current page and its two neighbours are mounted. */
export function Pager({ pageIndex, pageCount, onPageIndexChange, renderPage, testID }: Props): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  /** The scroll position, in pages. */
  const position = useSharedValue(pageIndex);
  /** The page that `position` moves to. It leads `pageIndex` while the JS thread still renders an earlier swipe. */
  const targetIndex = useSharedValue(pageIndex);

  useLayoutEffect(() => {
    if (targetIndex.get() === pageIndex) return;
    targetIndex.set(pageIndex);
    const isAdjacent = Math.abs(position.get() - pageIndex) <= 1;
    position.set(isAdjacent ? withTiming(pageIndex, { duration: ANIMATION_MS }) : pageIndex);
  }, [pageIndex, position, targetIndex]);

  const panGesture = usePanGesture({
    testID,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(clamp(targetIndex.get() - translationX / width, 0, pageCount - 1));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const step = canceled || Math.abs(distance) < SWIPE_THRESHOLD ? 0 : -Math.sign(distance);
      const nextIndex = clamp(targetIndex.get() + step, 0, pageCount - 1);
      position.set(withTiming(nextIndex, { duration: ANIMATION_MS }));
      if (nextIndex === targetIndex.get()) return;
      targetIndex.set(nextIndex);
      scheduleOnRN(onPageIndexChange, nextIndex);
    },
  });

  // New neighbours mount in a deferred render, so they never delay the page that the user asked for.
  const settledIndex = useDeferredValue(width > 0 ? pageIndex : null);
  const isMounted = (index: number): boolean =>
    index === pageIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1);
  const mountedIndices = [pageIndex - 1, pageIndex, pageIndex + 1].filter(
    (index) => index >= 0 && index < pageCount && isMounted(index),
  );

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View testID={testID} onLayout={onLayout} style={styles.viewport}>
        {mountedIndices.map((index) => (
          <Page key={index} index={index} isCurrent={index === pageIndex} position={position} width={width}>
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

type PageProps = PropsWithChildren<{ index: number; isCurrent: boolean; position: SharedValue<number>; width: number }>;

function Page({ index, isCurrent, position, width, children }: PageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
