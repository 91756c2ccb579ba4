export * from './moves';
export * from './records';
export * from './wire';
