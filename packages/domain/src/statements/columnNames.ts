import {normalizeSearchText} from '../text/search';

const CURRENCY_TOKENS = new Set(['bdt', 'tk', 'taka', 'in', 'টাকা', normalizeSearchText('টাকায়')]);

/** Removes letter case, punctuation and a currency unit: `Amount (Tk.)` is `amount`. */
export function normalizeColumnName(name: string): string {
  const tokens = normalizeSearchText(name).split(/[^\p{L}\p{M}\p{N}]+/u);
  return tokens.filter(token => !CURRENCY_TOKENS.has(token)).join('') || tokens.join('') || name;
}

function parseNames(...nameLists: string[]): string[] {
  return nameLists.flatMap(nameList => nameList.split(', ')).map(normalizeColumnName);
}

/**
 * The recognized names of each column, most preferred first. Net, charge and balance columns are
 * absent, because a payment is recorded at its gross amount.
 */
export const COLUMN_NAMES = {
  trxId: parseNames(
    'trx id, transaction id, txn id, trnx id, tran id, trans id, tx id, trn id',
    'bkash trx id, bkash transaction id, nagad txn id, nagad transaction id',
    'transaction no, transaction number, trx no, txn no, transaction reference, transaction ref, txn ref',
    'ট্রানজেকশন আইডি, ট্রানজ্যাকশন আইডি, ট্রানজাকশন আইডি, লেনদেন আইডি, লেনদেনের আইডি',
    'ট্রানজেকশন নম্বর, লেনদেন নম্বর, লেনদেনের নম্বর, লেনদেন নং',
    'approval code, auth code, authorization code, rrn, retrieval reference number',
    'reference no, reference number, reference id, ref no, ref id, reference, ref, payment id, id',
    'রেফারেন্স নম্বর, রেফারেন্স, আইডি',
  ),
  amount: parseNames(
    'gross amount, gross, gross amt, transaction amount, txn amount, trx amount, txn amt',
    'লেনদেনের পরিমাণ, amount, amt, amountbdt, পরিমাণ, টাকার পরিমাণ, অ্যামাউন্ট',
    'sale amount, payment amount, paid amount, total amount, মোট পরিমাণ',
    'received amount, credit amount, credit, টাকা, জমা',
  ),
  date: parseNames(
    'transaction date, txn date, trx date, tran date, trans date, payment date, লেনদেনের তারিখ',
    'transaction date time, transaction date and time, txn date time',
    'date, date time, date and time, তারিখ, তারিখ ও সময়, তারিখ সময়',
    'timestamp, created at, posting date, value date, settlement date, transaction time, time, সময়',
  ),
  status: parseNames('transaction status, txn status, status, স্ট্যাটাস, অবস্থা'),
};
