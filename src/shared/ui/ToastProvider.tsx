import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_MARGIN, RADIUS, useColors } from '@/shared/theme';

import type { Action } from './Banner';
import { Text } from './Text';
import { type ShowToast, ToastContext } from './toast-context';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

type ToastContent = { message: string; action?: Action };

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const TAB_BAR_CLEARANCE = 68;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={CARD_GAP - TAB_BAR_CLEARANCE}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, action, onDismiss }: ToastContent & { onDismiss: () => void }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, { marginBottom: insets.bottom + TAB_BAR_CLEARANCE, backgroundColor: colors.text }]}>
      <Text role="alert" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={runAction}>
          <Text weight="semibold" color="accentInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    borderRadius: RADIUS.card,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: 14 },
});
