export * from './calendar';
export * from './consistency';
export * from './labels';
export * from './merge';
export * from './rows';
export * from './strength';
export * from './wire';
