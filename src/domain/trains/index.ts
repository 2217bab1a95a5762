export * from './booking';
export * from './favourites';
export * from './journey';
export * from './pnr';
export * from './recent-pnrs';
export * from './search';
export * from './stations';
export * from './timetable';
