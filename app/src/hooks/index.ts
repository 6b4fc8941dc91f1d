export * from './useAccessibility';
export * from './useForm';
export * from './useOnScreen';
export * from './useRead';
export * from './useSearch';
export * from './useStore';
export * from './useTime';
export * from './useWrite';
