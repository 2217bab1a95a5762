export * from './holiday-table';
export * from './holidays';
