export * from './appearance';
export * from './metrics';
export * from './palette';
export * from './theme';
export * from './typography';
