import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type NotificationPermission, useServices } from '@/platform';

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
  const { notifier } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isNeeded)
      void notifier.requestPermission().then((permission) => queryClient.setQueryData(QUERY_KEY, permission));
  }, [isNeeded, notifier, queryClient]);
}
