export * from './contract.ts';
export * from './leave.ts';
export * from './notices.ts';
export * from './steps.ts';
export * from './title.ts';
