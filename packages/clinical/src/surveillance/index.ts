export * from './assess';
export * from './findings';
export * from './notes';
export * from './rules';
export * from './run-case';
