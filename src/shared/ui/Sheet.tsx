import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_MS, createThemedStyles, RADIUS } from '@/shared/theme';

import { Button } from './Button';
import { ScrollBody } from './Screen';
import { TitleBar } from './TitleBar';

type Props = PropsWithChildren<{
  title: string;
  /** Called once the sheet has slid away, after `onApply` too. The owner then unmounts the sheet. */
  onClose: () => void;
  /** With it the header has Cancel and Apply; without it, Done. */
  onApply?: () => void;
  /** Replaces the Apply or Done label. */
  actionLabel?: string;
  isApplyDisabled?: boolean;
}>;

/** A bottom sheet with scrolling content. It is open while it is mounted. */
export function Sheet({ title, onClose, onApply, actionLabel, isApplyDisabled, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openFraction = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` }] }));

  useEffect(() => {
    Keyboard.dismiss();
    openFraction.set(withTiming(1, { duration: ANIMATION_MS }));
  }, [openFraction]);

  function slideOut(onHidden: () => void): void {
    openFraction.set(
      withTiming(0, { duration: ANIMATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onHidden);
      }),
    );
  }

  function applyAndClose(): void {
    onApply?.();
    onClose();
  }

  const dismissSheet = (): void => slideOut(onClose);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={dismissSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={dismissSheet}
          style={[styles.container, { minHeight: insets.top + 24 }]}
        />
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <TitleBar
            title={title}
            left={onApply && <Button variant="muted" label={t('common.cancel')} onPress={dismissSheet} />}
            right={
              <Button
                variant="text"
                label={actionLabel ?? t(onApply ? 'common.apply' : 'common.done')}
                isDisabled={isApplyDisabled}
                onPress={() => slideOut(applyAndClose)}
              />
            }
          />
          <ScrollBody alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollBody>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: { paddingTop: 0, paddingBottom: 12 },
}));
