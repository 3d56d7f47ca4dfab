import type {Role} from '@torit/domain';

/** Each signs in with the code that the server mails, as any user does. */
export const DEMO_LOGINS: Record<Role, {name: string; email: string}> = {
  owner: {name: 'Nadia Rahman', email: 'owner@example.com'},
  cashier: {name: 'Tanvir Hasan', email: 'cashier@example.com'},
  stock_clerk: {name: 'Sumon Mia', email: 'stock@example.com'},
  service_desk: {name: 'Farzana Akter', email: 'service@example.com'},
  buyer: {name: 'Imran Hossain', email: 'buyer@example.com'},
};
