export * from './account-events';
export { applyMergeDecision } from './merge';
export * from './merge-decision';
export * from './pull';
export * from './push';
export * from './remote-calendar';
export type { SyncProgress, SyncRun } from './sync-run';
export * from './text-difference';
