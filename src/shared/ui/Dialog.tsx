import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/shared/theme';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
};

/** A confirmation dialog. It is open while it is mounted. */
export function Dialog({ title, message, actions, cancelLabel, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container} alwaysBounceVertical={false}>
        <View role="alertdialog" onAccessibilityEscape={onCancel} style={styles.panel}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button variant="muted" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    paddingHorizontal: 28,
    paddingVertical: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    width: '100%',
    maxWidth: 340,
    padding: 20,
    paddingTop: 24,
    paddingBottom: 12,
    gap: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  actions: { marginTop: 12, gap: 8 },
}));
