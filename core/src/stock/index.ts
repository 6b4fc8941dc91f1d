export * from './contract.ts';
export * from './drafts.ts';
export * from './posting.ts';
export * from './quantity.ts';
export * from './slip.ts';
