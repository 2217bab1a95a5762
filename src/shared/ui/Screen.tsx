import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, createThemedStyles, PAGE_MARGIN } from '@/shared/theme';

type Props = PropsWithChildren<{
  /** Set on a screen that covers the tab bar and must avoid the home indicator itself. */
  coversTabBar?: boolean;
}>;

/** The root of a screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ coversTabBar, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: coversTabBar ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen, with the page margin and the gap between cards. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof ScrollView>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.body, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: 24, gap: CARD_GAP },
}));
