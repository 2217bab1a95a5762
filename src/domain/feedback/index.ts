export * from './draft';
export * from './message';
export * from './retry';
