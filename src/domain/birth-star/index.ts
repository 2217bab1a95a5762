export * from './birth-input';
export * from './profile';
export * from './ruling-planet';
export * from './sort-profiles';
export * from './tarabalam';
export * from './timed-birth';
export * from './untimed-birth';
