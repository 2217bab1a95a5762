import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/shared/theme';

import { Button, type ButtonProps } from './Button';
import type { IconSource } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

type Props = PropsWithChildren<{
  icon: IconSource;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}>;

/** The empty or failed state of a screen or section. `children` follow the action. */
export function EmptyView({ icon, tone = 'accent', title, message, action, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 24, justifyContent: 'center', gap: 4 },
  title: { marginTop: 12 },
  action: { minWidth: 160, maxWidth: '100%', marginTop: 16, alignSelf: 'center' },
});
