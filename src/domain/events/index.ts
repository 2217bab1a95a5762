export * from './content';
export * from './event';
export * from './event-index';
export * from './fields-schema';
export { getDateSpan, sortEvents } from './schedule';
export * from './search';
export * from './sync-link';
export * from './transitions';
