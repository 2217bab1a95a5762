import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/platform';
import { Logo, Text } from '@/shared/ui';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <View style={styles.container}>
      <Logo size={64} />
      <Text variant="title" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.about.tagline')}
      </Text>
      <Text variant="small" color="textMuted">
        {t('settings.about.version', { version: appVersion })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 16, alignItems: 'center', justifyContent: 'center', gap: 2 },
  name: { marginTop: 8 },
});
