import {normalizeSearchText, parseCustomerPhone, type Customer} from '@torit/domain';
import {and, eq, inArray, isNotNull, isNull, or, type SQL} from 'drizzle-orm';
import {alias, type SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {customers} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {PageRange} from './pagination';
import {matchPhoneSubstring, matchSearchTerm} from './textSearch';

interface CustomerColumns {
  name: SQLiteColumn;
  phone: SQLiteColumn;
}

function matchNameOrPhone({name, phone}: CustomerColumns, term: string): SQL | undefined {
  return or(matchPhoneSubstring(phone, term), matchSearchTerm(name, term));
}

/** Holds if every term of `searchText` is in the name or the phone. */
function matchCustomerSearch(columns: CustomerColumns, searchText: string): SQL | undefined {
  const terms = (parseCustomerPhone(searchText) ?? normalizeSearchText(searchText)).split(' ');
  return and(...terms.filter(term => term !== '').map(term => matchNameOrPhone(columns, term)));
}

/** Holds for the unmerged customers that match `searchText`, or into which a match was merged. */
export function matchCurrentCustomers(orm: Orm, searchText: string): SQL | undefined {
  const mergedCustomers = alias(customers, 'merged_customers');
  const mergeTargetIds = orm
    .select({id: mergedCustomers.mergedIntoId})
    .from(mergedCustomers)
    .where(
      and(
        isNotNull(mergedCustomers.mergedIntoId),
        matchCustomerSearch(mergedCustomers, searchText),
      ),
    );
  const isMatch = matchCustomerSearch(customers, searchText);
  return and(
    isNull(customers.mergedIntoId),
    isMatch && or(isMatch, inArray(customers.id, mergeTargetIds)),
  );
}

/** Returns, by name, the customers whose name or phone contains every term of `searchText`. */
export function searchCustomers(
  orm: Orm,
  searchText: string,
  {offset, limit}: PageRange,
): Promise<Customer[]> {
  return orm
    .select()
    .from(customers)
    .where(matchCurrentCustomers(orm, searchText))
    .orderBy(customers.name, customers.id)
    .limit(limit)
    .offset(offset);
}

export async function findCustomerByPhone(orm: Orm, phone: string): Promise<Customer | null> {
  const condition = and(eq(customers.phone, phone), isNull(customers.mergedIntoId));
  return (await orm.select().from(customers).where(condition).get()) ?? null;
}
