import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation';
import { Dialog } from '@/shared/ui';

/** Asks before any navigation removes the screen: Cancel, Android back, the iOS swipe or a tapped notification. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // iOS never presents a dialog that mounts while a sheet is open, so each attempt to leave mounts a new one.
  const [attemptCount, setAttemptCount] = useState(0);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    setAttemptCount(attemptCount + 1);
  });

  function resumeNavigation(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (blockedAction === null) return null;

  return (
    <Dialog
      key={attemptCount}
      title={t('events.discard.title')}
      actions={[
        { label: t('events.discard.confirm'), variant: 'danger', onPress: () => resumeNavigation(blockedAction) },
      ]}
      cancelLabel={t('events.discard.cancel')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
