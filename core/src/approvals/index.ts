export * from './contract.ts';
export * from './deciding.ts';
export * from './signing-text.ts';
