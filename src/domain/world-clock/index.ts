export * from './city-time';
export * from './clock-city';
export * from './preview';
