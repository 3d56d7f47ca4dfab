export * from './apiClient';
export * from './shops';
export * from './sync';
export * from './testServer';
