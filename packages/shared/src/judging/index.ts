export * from './claims';
export * from './decisions';
export * from './figures';
export * from './flags';
export * from './frames';
export * from './wire';
