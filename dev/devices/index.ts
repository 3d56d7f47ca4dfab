export * from './fakeDevice';
export * from './shopActions';
export * from './signedInDevice';
