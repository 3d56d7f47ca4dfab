export * from './logins';
export * from './seedDemoShop';
