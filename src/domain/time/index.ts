export * from './dates';
export * from './local-time';
export * from './months';
export * from './units';
export * from './zones';
