export * from './boards';
export * from './wire';
export * from './words';
