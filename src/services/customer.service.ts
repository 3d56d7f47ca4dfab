import {normalizeDigitString, normalizeSearchText, parsePhone, type Customer} from '@torit/domain';
import {and, eq, or, sql, type SQL} from 'drizzle-orm';
import {customers} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import type {PageRange} from './pagination';

// SQLite has no Unicode normalization. These are the sequences in Bengali text that
// `normalizeSearchText` rewrites: digits, joiners, nukta letters and two-part vowel signs.
const UNNORMALIZED_SEQUENCES = [
  ...'০১২৩৪৫৬৭৮৯',
  ...'\u200C\u200D',
  ...'\u09DC\u09DD\u09DF',
  '\u09C7\u09BE',
  '\u09C7\u09D7',
];

const NORMALIZED_NAME = UNNORMALIZED_SEQUENCES.reduce(
  (name, sequence) => sql`replace(${name}, ${sequence}, ${normalizeSearchText(sequence)})`,
  sql`lower(${customers.name})`,
);

function matchTerm(term: string): SQL | undefined {
  const digitString = normalizeDigitString(term).replace(/^\+88/, '');
  return or(
    /^\d+$/.test(digitString) ? sql`instr(${customers.phone}, ${digitString}) > 0` : undefined,
    sql`instr(${NORMALIZED_NAME}, ${term}) > 0`,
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
    .where(and(...terms.filter(term => term !== '').map(matchTerm)))
    .orderBy(customers.name, customers.id)
    .limit(limit)
    .offset(offset);
}

export async function findCustomerByPhone(orm: Orm, phone: string): Promise<Customer | null> {
  return (await orm.select().from(customers).where(eq(customers.phone, phone)).get()) ?? null;
}
