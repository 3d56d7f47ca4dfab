export * from './memoryMailer';
export * from './smtpServer';
