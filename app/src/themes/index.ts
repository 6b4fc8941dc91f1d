export * from './palette';
export * from './scheme';
export * from './tokens';
