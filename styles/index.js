export * from './art';
export * from './colors';
export * from './metrics';
export * from './typography';
