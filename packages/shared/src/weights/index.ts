export * from './load';
export * from './typed-weight';
export * from './units';
export * from './wire';
