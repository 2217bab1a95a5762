export * from './scores';
export * from './status-phrases';
