export * from './limits';
export * from './refusal';
export * from './text';
export * from './time';
