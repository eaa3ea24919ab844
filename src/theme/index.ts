export * from './colors';
export * from './layout';
export * from './seriesColors';
export * from './typography';
