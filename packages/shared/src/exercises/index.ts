export * from './catalogue';
export * from './muscles';
export * from './search';
