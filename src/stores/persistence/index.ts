export * from './collection';
export * from './document-store';
export * from './record-store';
