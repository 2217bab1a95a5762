export * from './birth-star';
export * from './daylight-estimate';
export * from './elements';
export * from './ephemeris';
export * from './rise-set';
export * from './transition';
