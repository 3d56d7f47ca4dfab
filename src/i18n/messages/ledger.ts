import {defineMessages} from '../defineMessages';

export const ledger = defineMessages({
  en: {
    title: 'Money in and out',
    in: 'In {{amount}}',
    out: 'Out {{amount}}',
    net: {cash: 'Net cash', walletA: 'Net bKash', walletB: 'Net Nagad', card: 'Net card'},
    total: {
      sale: 'Sales',
      collection: 'Dues and instalments',
      collection_reversal: 'Reversed collections',
      refund: 'Refunds',
      void: 'Voided sales',
      trade_in_payout: 'Trade-ins',
    },
    row: {
      sale: 'Sale',
      collection: 'Collection',
      collection_reversal: 'Collection reversed',
      refund: 'Refund',
      void: 'Handed back',
      trade_in_payout: 'Trade-in',
    },
  },
  bn: {
    title: 'টাকার লেনদেন',
    in: 'এসেছে {{amount}}',
    out: 'গেছে {{amount}}',
    net: {cash: 'নিট ক্যাশ', walletA: 'নিট বিকাশ', walletB: 'নিট নগদ (Nagad)', card: 'নিট কার্ড'},
    total: {
      sale: 'বিক্রি',
      collection: 'বাকি ও কিস্তি আদায়',
      collection_reversal: 'বাতিল করা জমা',
      refund: 'টাকা ফেরত',
      void: 'বাতিল বিক্রি',
      trade_in_payout: 'পুরোনো ডিভাইস কেনা',
    },
    row: {
      sale: 'বিক্রি',
      collection: 'জমা',
      collection_reversal: 'জমা বাতিল',
      refund: 'টাকা ফেরত',
      void: 'বাতিলে ফেরত',
      trade_in_payout: 'পুরোনো ডিভাইস কেনা',
    },
  },
});
