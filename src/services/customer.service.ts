import {normalizeDigitString, normalizeSearchText, parsePhone, type Customer} from '@torit/domain';
import {and, eq, or, sql, type SQL} from 'drizzle-orm';
import {customers} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {PageRange} from './pagination';
import {matchSearchTerm} from './textSearch';

function matchNameOrPhone(term: string): SQL | undefined {
  const digitString = normalizeDigitString(term).replace(/^\+88/, '');
  return or(
    /^\d+$/.test(digitString) ? sql`instr(${customers.phone}, ${digitString}) > 0` : undefined,
    matchSearchTerm(customers.name, term),
  );
}

/** Returns, by name, the customers whose name or phone contains every term of `searchText`. */
export function searchCustomers(
  orm: Orm,
  searchText: string,
  {offset, limit}: PageRange,
): Promise<Customer[]> {
  const terms = (parsePhone(searchText) ?? normalizeSearchText(searchText)).split(' ');
  return orm
    .select()
    .from(customers)
    .where(and(...terms.filter(term => term !== '').map(matchNameOrPhone)))
    .orderBy(customers.name, customers.id)
    .limit(limit)
    .offset(offset);
}

export async function findCustomerByPhone(orm: Orm, phone: string): Promise<Customer | null> {
  return (await orm.select().from(customers).where(eq(customers.phone, phone)).get()) ?? null;
}
