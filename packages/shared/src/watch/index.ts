export * from './rules';
export * from './watch-workout';
export * from './wire';
