export * from './city-search';
export * from './city-table';
export * from './coordinates';
export * from './names';
export * from './nearest-city';
export * from './place';
export * from './place-selection';
export type { PrefixIndex } from './prefix-index';
export * from './search-key';
