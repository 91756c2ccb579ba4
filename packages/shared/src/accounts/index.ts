export * from './countries';
export * from './profile';
export * from './wire';
