import { useCallback } from 'react';

import type { CalendarEvent } from '@/domain/events';
import { useAppNavigation } from '@/shared/navigation';

/** Returns a function that opens the editor, or the conflict screen for an event that has two versions. */
export function useOpenEvent(): (event: CalendarEvent) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ id, syncState }) =>
      navigation.navigate(syncState === 'conflict' ? 'SyncConflict' : 'EventEditor', { eventId: id }),
    [navigation],
  );
}
