export * from './sankranti';
export * from './solar-day';
export * from './solar-months';
