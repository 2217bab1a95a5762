import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { SyncContext } from '@/features/sync/sync-context';
import { createSyncController } from '@/features/sync/sync-controller';
import { startSyncTriggers } from '@/features/sync/sync-triggers';
import { useServices } from '@/platform';
import { useStores } from '@/stores';

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, connectivity, googleAuth, googleCalendarUrl } = useServices();
  const { events: eventsStore, sync: syncStore } = useStores();
  const [controller] = useState(
    () =>
      googleAuth &&
      createSyncController({ clock, connectivity, googleAuth, googleCalendarUrl, eventsStore, syncStore }),
  );

  useEffect(() => {
    if (controller !== null) return startSyncTriggers(controller, eventsStore, connectivity);
  }, [controller, eventsStore, connectivity]);

  return <SyncContext value={controller}>{children}</SyncContext>;
}
