import type { FeatureScreens } from '@/shared/navigation';

import { SyncConflictScreen } from './screens/SyncConflictScreen';

export { SyncBanner } from './components/SyncBanner';
export { SyncProvider } from './components/SyncProvider';
export { SyncSettings } from './components/SyncSettings';
export { useAccountEmail } from './sync-context';

export const syncScreens = { SyncConflict: SyncConflictScreen } satisfies FeatureScreens;
