import type { FeatureScreens } from '@/shared/navigation';

import { EventEditorScreen } from './screens/EventEditorScreen';
import { EventSearchScreen } from './screens/EventSearchScreen';

export { ReminderScheduler } from './components/ReminderScheduler';
export { useEventEntries } from './use-event-entries';

export const eventScreens = { EventEditor: EventEditorScreen, EventSearch: EventSearchScreen } satisfies FeatureScreens;
