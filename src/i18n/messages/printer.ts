import {defineMessages} from '../defineMessages';

export const printer = defineMessages({
  en: {
    title: 'Printer',
    settings: 'Printer settings',
    pairedPrinters: 'Paired printers',
    refresh: 'Refresh the list',
    pairingHint:
      'Pair a new printer in the phone’s Bluetooth settings first. Its PIN is usually 0000 or 1234.',
    noPairedPrinters: 'No printer is paired',
    unpaired: '{{name}} is no longer paired. Pair it again, or choose another printer.',
    noPrinter: 'No printer',
    noPrinterHint: 'Share receipts as PDF',
    paperWidth: 'Paper width',
    autoPrint: 'Print after each sale',
    slowMode: 'Slow printing',
    slowModeHint: 'Turn on if slips have gaps or stray characters',
    testPrint: 'Test print',
    testPrinted: 'Test slip printed',
    unsupportedTitle: 'This device prints by PDF',
    unsupportedMessage:
      'An iPhone or iPad cannot connect to ordinary Bluetooth receipt printers. On a receipt, tap “Print or share PDF” to use an AirPrint printer or send it to the customer.',
  },
  bn: {
    title: 'প্রিন্টার',
    settings: 'প্রিন্টারের সেটিংস',
    pairedPrinters: 'পেয়ার করা প্রিন্টার',
    refresh: 'তালিকা আবার দেখুন',
    pairingHint: 'নতুন প্রিন্টার আগে ফোনের ব্লুটুথ সেটিংসে পেয়ার করুন। পিন সাধারণত ০০০০ বা ১২৩৪।',
    noPairedPrinters: 'কোনো প্রিন্টার পেয়ার করা নেই',
    unpaired: '{{name}} আর পেয়ার করা নেই। আবার পেয়ার করুন, অথবা অন্য প্রিন্টার বাছুন।',
    noPrinter: 'প্রিন্টার ছাড়া',
    noPrinterHint: 'রসিদ PDF করে পাঠান',
    paperWidth: 'কাগজের মাপ',
    autoPrint: 'প্রতি বিক্রির পর প্রিন্ট',
    slowMode: 'ধীরে প্রিন্ট',
    slowModeHint: 'স্লিপে ফাঁকা অংশ বা এলোমেলো অক্ষর এলে চালু করুন',
    testPrint: 'টেস্ট প্রিন্ট',
    testPrinted: 'টেস্ট স্লিপ প্রিন্ট হয়েছে',
    unsupportedTitle: 'এই ডিভাইসে PDF দিয়ে প্রিন্ট হয়',
    unsupportedMessage:
      'আইফোন বা আইপ্যাড সাধারণ ব্লুটুথ রসিদ প্রিন্টারে যুক্ত হতে পারে না। রসিদে “PDF প্রিন্ট করুন বা পাঠান” চেপে AirPrint প্রিন্টারে প্রিন্ট করুন বা ক্রেতাকে পাঠান।',
  },
});
