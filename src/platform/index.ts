export * from './foreground';
export type * from './google-auth';
export type * from './location';
export type * from './notifier';
export type * from './services';
export * from './services-context';
export * from './use-clock';
export * from './use-is-online';
