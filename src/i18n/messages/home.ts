import {defineMessages} from '../defineMessages';

export const home = defineMessages({
  en: {
    settings: 'Settings',
    todaysSales: 'Today’s sales',
    saleCount: 'Sales',
    vat: 'VAT',
    openClaims: 'Open claims',
    byPaymentMethod: 'By payment method',
    netCash: 'Net cash',
    netCashHint: 'Add the cash you opened with to get what the drawer should hold.',
    latestSales: 'Latest sales',
    noSales: 'No sales today',
    noSalesMessage: 'Each sale will show here.',
    clockWarning:
      'This phone’s clock is more than {{minuteCount, number}} minutes off. Correct its date and time, or receipts will show the wrong time.',
    download: {
      title: 'Downloading the shop’s data',
      message: 'Today’s totals show when it is complete.',
    },
    shortcuts: {
      History: 'History',
      EmiPlans: 'EMI plans',
      Reports: 'Reports',
      ReceiveStock: 'Receive stock',
      ProductForm: 'Add product',
      ClaimIntake: 'New claim',
      TradeInIntake: 'New trade-in',
    },
  },
  bn: {
    settings: 'সেটিংস',
    todaysSales: 'আজকের বিক্রি',
    saleCount: 'বিক্রি',
    vat: 'ভ্যাট',
    openClaims: 'চলমান ক্লেইম',
    byPaymentMethod: 'কোন মাধ্যমে কত',
    netCash: 'নিট ক্যাশ',
    netCashHint: 'এর সঙ্গে দিনের শুরুর ক্যাশ যোগ করলে ড্রয়ারের হিসাব মিলবে।',
    latestSales: 'সর্বশেষ বিক্রি',
    noSales: 'আজ কোনো বিক্রি হয়নি',
    noSalesMessage: 'বিক্রি হলেই এখানে দেখা যাবে।',
    clockWarning:
      'এই ফোনের ঘড়িতে {{minuteCount, number}} মিনিটের বেশি গরমিল। তারিখ ও সময় ঠিক করুন, নইলে রসিদে ভুল সময় আসবে।',
    download: {
      title: 'দোকানের তথ্য ডাউনলোড হচ্ছে',
      message: 'শেষ হলে আজকের হিসাব দেখা যাবে।',
    },
    shortcuts: {
      History: 'বিক্রির খাতা',
      EmiPlans: 'কিস্তি',
      Reports: 'রিপোর্ট',
      ReceiveStock: 'স্টক তুলুন',
      ProductForm: 'নতুন পণ্য',
      ClaimIntake: 'নতুন ক্লেইম',
      TradeInIntake: 'পুরোনো ডিভাইস কিনুন',
    },
  },
});
