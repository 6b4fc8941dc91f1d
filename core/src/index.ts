export * from './attendance/index.ts';
export * from './auth/contract.ts';
export * from './contract/index.ts';
export * from './directory/contract.ts';
export * from './home/contract.ts';
export * from './notifications/index.ts';
export * from './refusal.ts';
export * from './search-text.ts';
