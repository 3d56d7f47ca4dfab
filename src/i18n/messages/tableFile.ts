import {defineMessages} from '../defineMessages';

export const tableFile = defineMessages({
  en: {
    sheet: 'Sheet',
    columns: 'Columns: {{columnNames}}',
    changeColumns: 'Change',
    chooseColumns: 'Choose which column holds each detail.',
    noColumn: 'Not in this file',
    sameColumn: 'Choose a different column for each detail',
    confirmColumns: 'Use these columns',
    row: 'Row {{rowNumber, number}}: {{value}}',
    errors: {
      file_too_large: 'This file is larger than 10 MB. Split it into smaller files.',
      workbook_too_large:
        'This Excel file holds too much to open on a phone. Copy only the rows that you need into a new file.',
      too_many_rows: 'This file has more than 2,00,000 rows. Split it into smaller files.',
      legacy_excel:
        'This is an old Excel file (.xls), or it has a password. Open it in Excel or Google Sheets and save it as .xlsx, without a password.',
      pdf: 'Torit cannot read a PDF. Download the list as Excel or CSV, or copy it into a spreadsheet and save it as .xlsx.',
      unsupported_format:
        'This file is damaged, or is not an Excel or CSV file. Open it in a spreadsheet and save it as .xlsx.',
      empty_file: 'This file is empty.',
      malformed_quotes:
        'A quotation mark (") is unclosed or misplaced. Correct it and choose the file again.',
      no_header: 'No column headings were found. Add a first row that names each column.',
      duplicate_column: 'Two columns have this heading. Rename the one that should not be used.',
      no_rows: 'There is nothing below the column headings.',
      extra_cells:
        'This row has more cells than the headings. Check for a comma in an amount or a name.',
      invalid_amount: 'This is not an amount in taka. Write it like 1250.50.',
      ambiguous_amount: 'This could be thousands or decimals. Write it like 1250.50.',
      ambiguous_date_order:
        'This date may have the month or the year before the day. Write the dates like 2026-12-31 and choose the file again.',
      failed_transaction: 'The statement says that this transaction is unfinished or was undone.',
      unknown_status: 'Torit does not know this status. If the money moved, turn it on above.',
      rounded_trx_id:
        'A spreadsheet rounded this transaction ID. Use the original file, without saving it again.',
      invalid_trx_id: 'This transaction ID is too long or has unreadable characters.',
      missing_amount: 'The amount is empty.',
      missing_date: 'The date is empty.',
      invalid_date: 'This is not a valid date. Write it like 2026-12-31.',
    },
  },
  bn: {
    sheet: 'শিট',
    columns: 'কলাম: {{columnNames}}',
    changeColumns: 'বদলান',
    chooseColumns: 'কোন কলামে কোন তথ্য আছে বেছে দিন।',
    noColumn: 'এই ফাইলে নেই',
    sameColumn: 'প্রতিটি তথ্যের জন্য আলাদা কলাম বাছুন',
    confirmColumns: 'এই কলামগুলো নিন',
    row: 'সারি {{rowNumber, number}}: {{value}}',
    errors: {
      file_too_large: 'ফাইলটি ১০ MB-র চেয়ে বড়। কয়েকটি ছোট ফাইলে ভাগ করুন।',
      workbook_too_large:
        'এই এক্সেল ফাইল ফোনে খোলার জন্য অনেক বড়। শুধু দরকারি সারিগুলো নতুন ফাইলে কপি করুন।',
      too_many_rows: 'এই ফাইলে ২,০০,০০০-এর বেশি সারি আছে। কয়েকটি ছোট ফাইলে ভাগ করুন।',
      legacy_excel:
        'এটি পুরোনো এক্সেল ফাইল (.xls), অথবা এতে পাসওয়ার্ড আছে। এক্সেল বা গুগল শিটে খুলে পাসওয়ার্ড ছাড়া .xlsx হিসেবে সেভ করুন।',
      pdf: 'তড়িৎ PDF পড়তে পারে না। তালিকাটি এক্সেল বা CSV হিসেবে নামান, অথবা এক্সেলে কপি করে .xlsx হিসেবে সেভ করুন।',
      unsupported_format:
        'ফাইলটি নষ্ট, অথবা এটি এক্সেল বা CSV ফাইল নয়। এক্সেলে খুলে .xlsx হিসেবে সেভ করুন।',
      empty_file: 'ফাইলটি খালি।',
      malformed_quotes: 'একটি উদ্ধৃতি চিহ্ন (") বন্ধ হয়নি বা ভুল জায়গায় আছে। ঠিক করে ফাইলটি আবার বাছুন।',
      no_header: 'কলামের নাম পাওয়া যায়নি। প্রথম সারিতে প্রতিটি কলামের নাম লিখুন।',
      duplicate_column: 'এই নামে দুটি কলাম আছে। যেটি লাগবে না তার নাম বদলে দিন।',
      no_rows: 'কলামের নামের নিচে কিছু নেই।',
      extra_cells: 'এই সারিতে কলামের চেয়ে বেশি ঘর আছে। টাকার অঙ্কে বা নামে কমা আছে কি না দেখুন।',
      invalid_amount: 'এটি টাকার অঙ্ক নয়। ১২৫০.৫০ এভাবে লিখুন।',
      ambiguous_amount: 'এটি হাজার না দশমিক বোঝা যাচ্ছে না। ১২৫০.৫০ এভাবে লিখুন।',
      ambiguous_date_order:
        'এই তারিখে হয়তো দিনের আগে মাস বা সাল লেখা। তারিখগুলো ২০২৬-১২-৩১ এভাবে লিখে ফাইলটি আবার বাছুন।',
      failed_transaction: 'স্টেটমেন্ট অনুযায়ী এই লেনদেন শেষ হয়নি বা বাতিল হয়েছে।',
      unknown_status: 'এই স্ট্যাটাস তড়িৎ চেনে না। টাকা লেনদেন হয়ে থাকলে ওপরে এটি চালু করুন।',
      rounded_trx_id:
        'স্প্রেডশিট এই ট্রানজেকশন আইডি রাউন্ড করে ফেলেছে। নতুন করে সেভ না করে মূল ফাইলটি দিন।',
      invalid_trx_id: 'এই ট্রানজেকশন আইডি বেশি লম্বা, অথবা এর কিছু অক্ষর পড়া যাচ্ছে না।',
      missing_amount: 'টাকার ঘর খালি।',
      missing_date: 'তারিখের ঘর খালি।',
      invalid_date: 'তারিখটি ঠিক নেই। ২০২৬-১২-৩১ এভাবে লিখুন।',
    },
  },
});
