import {defineMessages} from '../defineMessages';

export const reconciliation = defineMessages({
  en: {
    offlineHint: 'Connect to the internet to compare your payments with a statement.',
    chooseFile: 'Choose statement file',
    noStatement:
      'No {{provider}} statement for this month yet. Get it as a CSV file and choose it below.',
    groups: {
      matched: 'Matched',
      amountDiffers: 'Amount differs',
      onlyRecorded: 'Only in Torit',
      onlyInStatement: 'Only in the statement',
    },
    groupHints: {
      matched: 'These payments are in the statement with the same amount.',
      amountDiffers: 'The transaction ID is the same, but the amount is not.',
      onlyRecorded:
        'These are in no statement. Check the transaction ID and that the money arrived.',
      onlyInStatement: 'No sale or instalment matches these. Refunds and charges appear here too.',
    },
    transactionCount_one: '{{count, number}} transaction',
    transactionCount_other: '{{count, number}} transactions',
    recordedAmount: 'Torit {{amount}}',
    statementAmount: 'Statement {{amount}}',
    emptyGroup: 'No transactions here',
    noReference: 'No reference',
    instalment: 'Instalment',
    statements: 'Uploaded statements',
    deletion: {
      label: 'Delete {{fileName}}',
      title: 'Delete this statement?',
      message: 'Payments will no longer be matched with {{fileName}}. Your sales stay as they are.',
      confirm: 'Delete statement',
      done: 'Statement deleted',
    },
    review: {
      title: '{{provider}} statement',
      transactions: 'Transactions',
      dates: 'Dates',
      total: 'Total',
      columns: 'Columns: {{columnNames}}',
      changeColumns: 'Change',
      errorCount_one:
        '{{count, number}} line will be left out. Correct the file, or upload the rest.',
      errorCount_other:
        '{{count, number}} lines will be left out. Correct the file, or upload the rest.',
      line: 'Line {{lineNumber, number}}: {{value}}',
      upload_one: 'Upload {{count, number}} transaction',
      upload_other: 'Upload {{count, number}} transactions',
      uploaded: 'Statement uploaded',
    },
    mapping: {
      hint: 'Choose which column holds each detail. Torit remembers this for next time.',
      trxId: 'Transaction ID',
      amount: 'Amount before charges',
      date: 'Date',
      noColumn: 'Not in this file',
      sameColumn: 'Choose a different column for each detail',
      confirm: 'Use these columns',
    },
    errors: {
      file_too_large: 'This file is larger than 10 MB. Get a statement for a shorter period.',
      not_csv:
        'This is not a CSV file. Download the statement as CSV, or open it in a spreadsheet and save it as CSV.',
      not_utf8:
        'This file could not be read as UTF-8 text. Open it in a spreadsheet and save it as “CSV UTF-8”.',
      too_many_rows: 'This file has more than 2,00,000 rows. Get a statement for a shorter period.',
      no_rows: 'This file has no transactions.',
      malformed_quotes:
        'A quotation mark (") is unclosed or misplaced. Correct it and choose the file again.',
      columns_not_recognized:
        'No column headings were found. Add a first row that names the columns, such as Date, Transaction ID and Amount.',
      duplicate_column: 'Two columns have this heading. Rename the one that should not be used.',
      ambiguous_date_order:
        'This date may have the month or the year before the day. Write the dates like 2026-12-31 and choose the file again.',
      extra_cells:
        'This line has more cells than the headings. Check for a comma in an amount or a name.',
      failed_transaction: 'The statement says that this transaction did not go through.',
      rounded_trx_id:
        'A spreadsheet rounded this transaction ID. Use the original file, without saving it again.',
      invalid_trx_id: 'This transaction ID is too long or has unreadable characters.',
      missing_amount: 'The amount is empty.',
      invalid_amount: 'This is not an amount in taka. Write it like 1250.50.',
      ambiguous_amount: 'This could be thousands or decimals. Write it like 1250.50.',
      missing_date: 'The date is empty.',
      invalid_date: 'This is not a valid date. Write it like 2026-12-31.',
    },
  },
  bn: {
    offlineHint: 'স্টেটমেন্টের সঙ্গে পেমেন্ট মেলাতে ইন্টারনেট চালু করুন।',
    chooseFile: 'স্টেটমেন্ট ফাইল বাছুন',
    noStatement: 'এই মাসের {{provider}} স্টেটমেন্ট এখনো নেই। CSV ফাইল নামিয়ে নিচের বোতাম দিয়ে বাছুন।',
    groups: {
      matched: 'মিলেছে',
      amountDiffers: 'টাকায় গরমিল',
      onlyRecorded: 'শুধু তড়িতে আছে',
      onlyInStatement: 'শুধু স্টেটমেন্টে আছে',
    },
    groupHints: {
      matched: 'এই পেমেন্টগুলো একই অঙ্কে স্টেটমেন্টে আছে।',
      amountDiffers: 'ট্রানজেকশন আইডি এক, কিন্তু টাকার অঙ্ক আলাদা।',
      onlyRecorded: 'এগুলো কোনো স্টেটমেন্টে নেই। ট্রানজেকশন আইডি ঠিক আছে কি না, টাকা এসেছে কি না দেখুন।',
      onlyInStatement: 'এগুলোর সঙ্গে কোনো বিক্রি বা কিস্তি মেলেনি। ফেরত আর চার্জও এখানে আসে।',
    },
    transactionCount_one: '{{count, number}}টি লেনদেন',
    transactionCount_other: '{{count, number}}টি লেনদেন',
    recordedAmount: 'তড়িতে {{amount}}',
    statementAmount: 'স্টেটমেন্টে {{amount}}',
    emptyGroup: 'এখানে কোনো লেনদেন নেই',
    noReference: 'রেফারেন্স নেই',
    instalment: 'কিস্তি',
    statements: 'আপলোড করা স্টেটমেন্ট',
    deletion: {
      label: '{{fileName}} মুছুন',
      title: 'এই স্টেটমেন্ট মুছবেন?',
      message: '{{fileName}}-এর সঙ্গে আর পেমেন্ট মেলানো হবে না। আপনার বিক্রি যেমন আছে তেমনই থাকবে।',
      confirm: 'স্টেটমেন্ট মুছুন',
      done: 'স্টেটমেন্ট মোছা হয়েছে',
    },
    review: {
      title: '{{provider}} স্টেটমেন্ট',
      transactions: 'লেনদেন',
      dates: 'তারিখ',
      total: 'মোট',
      columns: 'কলাম: {{columnNames}}',
      changeColumns: 'বদলান',
      errorCount_one: '{{count, number}}টি লাইন বাদ যাবে। ফাইলটি ঠিক করুন, অথবা বাকিগুলো আপলোড করুন।',
      errorCount_other:
        '{{count, number}}টি লাইন বাদ যাবে। ফাইলটি ঠিক করুন, অথবা বাকিগুলো আপলোড করুন।',
      line: 'লাইন {{lineNumber, number}}: {{value}}',
      upload_one: '{{count, number}}টি লেনদেন আপলোড করুন',
      upload_other: '{{count, number}}টি লেনদেন আপলোড করুন',
      uploaded: 'স্টেটমেন্ট আপলোড হয়েছে',
    },
    mapping: {
      hint: 'কোন কলামে কোন তথ্য আছে বেছে দিন। পরের বারের জন্য তড়িৎ এটি মনে রাখবে।',
      trxId: 'ট্রানজেকশন আইডি',
      amount: 'চার্জ কাটার আগের টাকা',
      date: 'তারিখ',
      noColumn: 'এই ফাইলে নেই',
      sameColumn: 'প্রতিটি তথ্যের জন্য আলাদা কলাম বাছুন',
      confirm: 'এই কলামগুলো নিন',
    },
    errors: {
      file_too_large: 'ফাইলটি ১০ MB-র চেয়ে বড়। আরও কম দিনের স্টেটমেন্ট নিন।',
      not_csv:
        'এটি CSV ফাইল নয়। স্টেটমেন্টটি CSV হিসেবে নামান, অথবা স্প্রেডশিটে খুলে CSV হিসেবে সেভ করুন।',
      not_utf8: 'ফাইলটি UTF-8 লেখা হিসেবে পড়া যায়নি। স্প্রেডশিটে খুলে “CSV UTF-8” হিসেবে সেভ করুন।',
      too_many_rows: 'এই ফাইলে ২,০০,০০০-এর বেশি সারি আছে। আরও কম দিনের স্টেটমেন্ট নিন।',
      no_rows: 'এই ফাইলে কোনো লেনদেন নেই।',
      malformed_quotes: 'একটি উদ্ধৃতি চিহ্ন (") বন্ধ হয়নি বা ভুল জায়গায় আছে। ঠিক করে ফাইলটি আবার বাছুন।',
      columns_not_recognized:
        'কলামের নাম পাওয়া যায়নি। প্রথম সারিতে কলামের নাম লিখুন, যেমন তারিখ, ট্রানজেকশন আইডি ও পরিমাণ।',
      duplicate_column: 'এই নামে দুটি কলাম আছে। যেটি লাগবে না তার নাম বদলে দিন।',
      ambiguous_date_order:
        'এই তারিখে হয়তো দিনের আগে মাস বা সাল লেখা। তারিখগুলো ২০২৬-১২-৩১ এভাবে লিখে ফাইলটি আবার বাছুন।',
      extra_cells: 'এই লাইনে কলামের চেয়ে বেশি ঘর আছে। টাকার অঙ্কে বা নামে কমা আছে কি না দেখুন।',
      failed_transaction: 'স্টেটমেন্ট অনুযায়ী এই লেনদেন সফল হয়নি।',
      rounded_trx_id:
        'স্প্রেডশিট এই ট্রানজেকশন আইডি রাউন্ড করে ফেলেছে। নতুন করে সেভ না করে মূল ফাইলটি দিন।',
      invalid_trx_id: 'এই ট্রানজেকশন আইডি বেশি লম্বা, অথবা এর কিছু অক্ষর পড়া যাচ্ছে না।',
      missing_amount: 'টাকার ঘর খালি।',
      invalid_amount: 'এটি টাকার অঙ্ক নয়। ১২৫০.৫০ এভাবে লিখুন।',
      ambiguous_amount: 'এটি হাজার না দশমিক বোঝা যাচ্ছে না। ১২৫০.৫০ এভাবে লিখুন।',
      missing_date: 'তারিখের ঘর খালি।',
      invalid_date: 'তারিখটি ঠিক নেই। ২০২৬-১২-৩১ এভাবে লিখুন।',
    },
  },
});
