export * from './holiday-table';
export * from './holidays';
export * from './regions';
