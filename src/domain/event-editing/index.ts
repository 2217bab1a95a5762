export * from './rahu-kalam';
export * from './schedule-edits';
