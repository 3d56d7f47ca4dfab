export * from './apiServer';
export * from './databases';
