import {parseColumnNames, type TableLayout} from '../tabular/tableHeader';

export type StatementField = 'trxId' | 'amount' | 'date' | 'status' | 'direction' | 'debit';

/** Net, charge and balance columns are absent, because a payment is recorded at its gross amount. */
export const STATEMENT_LAYOUT: TableLayout<StatementField> = {
  requiredFields: ['amount', 'date'],
  expectedFields: ['trxId'],
  columnNames: {
    trxId: parseColumnNames(
      'trx id, transaction id, txn id, trnx id, tran id, trans id, tx id, trn id',
      'bkash trx id, bkash transaction id, nagad txn id, nagad transaction id',
      'transaction no, transaction number, trx no, txn no, transaction reference, transaction ref, txn ref',
      'ট্রানজেকশন আইডি, ট্রানজ্যাকশন আইডি, ট্রানজাকশন আইডি, লেনদেন আইডি, লেনদেনের আইডি',
      'ট্রানজেকশন নম্বর, লেনদেন নম্বর, লেনদেনের নম্বর, লেনদেন নং',
      'approval code, auth code, authorization code, rrn, retrieval reference number',
      'reference no, reference number, reference id, ref no, ref id, reference, ref, payment id, id',
      'রেফারেন্স নম্বর, রেফারেন্স, আইডি',
    ),
    amount: parseColumnNames(
      'gross amount, gross, gross amt, transaction amount, transacted amount',
      'txn amount, trx amount, txn amt, trx amt',
      'লেনদেনের পরিমাণ, amount, amt, amountbdt, পরিমাণ, টাকার পরিমাণ, অ্যামাউন্ট',
      'sale amount, payment amount, paid amount, total amount, মোট পরিমাণ',
      'received amount, credit amount, credit, cr amount, cr, deposit, deposits, money in, in',
      'টাকা, জমা, ক্রেডিট',
    ),
    date: parseColumnNames(
      'transaction date, txn date, trx date, tran date, trans date, payment date, লেনদেনের তারিখ',
      'transaction date time, transaction date and time, txn date time, trx date time',
      'date, date time, date and time, তারিখ, তারিখ ও সময়, তারিখ সময়',
      'timestamp, created at, completed time, posting date, value date, settlement date',
      'transaction time, time, সময়',
    ),
    status: parseColumnNames(
      'transaction status, txn status, trx status, trnx status, tran status, trans status, tx status',
      'payment status, status, order status, approval status, transaction state, result',
      'লেনদেনের অবস্থা, লেনদেনের স্ট্যাটাস, পেমেন্ট স্ট্যাটাস, স্ট্যাটাস, অবস্থা',
    ),
    // A debit or credit marker precedes a type, because a refund can also be paid to the shop.
    direction: parseColumnNames(
      'txn type dr cr, dr cr, cr dr, d c, debit credit, credit debit, direction, ডেবিট ক্রেডিট',
      'transaction type, txn type, trx type, tran type, trans type, type, লেনদেনের ধরন, ধরন',
    ),
    debit: parseColumnNames(
      'debit amount, debit, dr amount, dr, withdrawal, withdrawals, withdraw, money out, out',
      'ডেবিট, উত্তোলন, খরচ',
    ),
  },
};
