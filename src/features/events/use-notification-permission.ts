import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type NotificationPermission, useServices } from '@/platform';
import { useToast } from '@/shared/ui';

const QUERY_KEY = ['notificationPermission'];

/** The query reads the permission again on return to the foreground, which follows a visit to the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  return useQuery<NotificationPermission>({
    queryKey: QUERY_KEY,
    queryFn: notifier.getPermission,
    initialData: 'undetermined',
  }).data;
}

/** Requests the permission when `isNeeded` becomes true. */
export function useNotificationPermissionRequest(isNeeded: boolean): void {
  const { t } = useTranslation();
  const { notifier, device } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.requestPermission(),
    networkMode: 'always',
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: () => {
      const action = { label: t('common.openSettings'), onPress: () => void device.openSystemSettings() };
      showToast(t('events.reminder.permissionFailed'), action);
    },
  });

  useEffect(() => {
    if (isNeeded) requestPermission();
  }, [isNeeded, requestPermission]);
}
