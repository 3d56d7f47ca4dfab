export * from './apiClient';
export * from './populateShop';
export * from './routes';
export * from './shops';
export * from './sync';
export * from './testServer';
