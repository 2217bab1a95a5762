export * from './app-state';
export * from './interactions';
export * from './network';
export * from './render-app';
