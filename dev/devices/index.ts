export * from './fakeDevice';
export * from './recoveryActions';
export * from './saleActions';
export * from './sharedDevice';
export * from './shopActions';
export * from './signedInDevice';
