export { SyncBanner } from './components/SyncBanner';
export { SyncProvider } from './components/SyncProvider';
export { SyncSettings } from './components/SyncSettings';
export { SyncConflictScreen } from './screens/SyncConflictScreen';
export { useAccountEmail } from './sync-context';
