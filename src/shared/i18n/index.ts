export * from './create-i18n';
export * from './hooks';
export * from './zone-formatters';
