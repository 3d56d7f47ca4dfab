export * from './memorySmsGateway';
export * from './smsServer';
