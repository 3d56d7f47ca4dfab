export * from './fakeDevice';
export * from './saleActions';
export * from './shopActions';
export * from './signedInDevice';
