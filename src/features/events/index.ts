export { ReminderScheduler } from './components/ReminderScheduler';
export { EventEditorScreen } from './screens/EventEditorScreen';
export { EventSearchScreen } from './screens/EventSearchScreen';
export { useEventEntries } from './use-event-entries';
