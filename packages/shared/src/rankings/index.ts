export * from './boards';
export * from './wire';
