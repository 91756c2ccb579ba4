export * from './dots';
export * from './records';
export * from './strength';
export * from './tiers';
export * from './wire';
