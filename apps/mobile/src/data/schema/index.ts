export * from './patients';
export * from './recall';
export * from './sessions';
