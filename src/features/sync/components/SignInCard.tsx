import SyncIcon from '@material-symbols/svg-400/rounded/sync.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SyncController } from '@/features/sync/sync-controller';
import { useSignIn } from '@/features/sync/use-sign-in';
import { Button, Card, IconCircle, ListRow } from '@/shared/ui';

export function SignInCard({ controller }: { controller: SyncController }): ReactElement {
  const { t } = useTranslation();
  const { isSigningIn, startSignIn } = useSignIn(controller);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle icon={SyncIcon} tone="accent" />}
        title={t('sync.signIn.title')}
        subtitle={t('sync.signIn.message')}
      />
      <Button label={t('sync.signIn.action')} isBusy={isSigningIn} onPress={startSignIn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 4 },
});
