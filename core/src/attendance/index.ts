export * from './contract.ts';
export * from './distance.ts';
export * from './presence.ts';
export * from './turns.ts';
export * from './wifi.ts';
