export * from './contract.ts';
export * from './notices.ts';
export * from './order-number.ts';
export * from './steps.ts';
