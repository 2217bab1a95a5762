export * from './create-i18n';
export * from './hooks';
export * from './use-foreign-zone-name';
export * from './zone-formatters';
