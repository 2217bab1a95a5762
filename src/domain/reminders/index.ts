export * from './reconcile';
export * from './reminder';
