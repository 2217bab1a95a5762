export * from './load-stores';
export * from './stores-context';
