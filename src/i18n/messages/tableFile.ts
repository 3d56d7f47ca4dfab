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
        'This date may have the month or the year before the day. Choose above which comes first.',
      failed_transaction: 'The statement says that this transaction is unfinished or was undone.',
      unknown_status: 'Torit does not know this status. If the money moved, turn it on above.',
      rounded_trx_id:
        'A spreadsheet rounded this transaction ID. Use the original file, without saving it again.',
      invalid_trx_id: 'This transaction ID is too long or has unreadable characters.',
      missing_amount: 'The amount is empty.',
      missing_date: 'The date is empty.',
      invalid_date: 'This is not a valid date. Write it like 2026-12-31.',
      too_many_products: 'This sheet has more than 25,000 rows. Split it into smaller files.',
      missing_name: 'Skipped: the name is empty.',
      text_too_long: 'Skipped: this is longer than 120 letters.',
      unreadable_text: 'Skipped: some letters were lost when the file was saved. Save it as .xlsx.',
      missing_price: 'Skipped: there is no price.',
      variable_price:
        'Skipped: the price is “variable”. Write the usual price; it can be changed at each sale.',
      conflicting_price:
        'Skipped: an earlier row has this name with another price. Give this one its own name or variant.',
      archived_product: 'Skipped: this product is archived. Restore it first.',
      invalid_cost: 'This cost is left out. Write it like 1250.50.',
      invalid_vat_rate: 'This VAT rate is left out. Write it like 15%.',
      invalid_warranty: 'This warranty is left out. Write it in whole months, up to 120.',
      invalid_quantity: 'This quantity is left out. Write a whole number from 0 to 10,00,000.',
      rounded_barcode: 'A spreadsheet rounded this barcode, so the product is imported without it.',
      invalid_barcode: 'This barcode is too long, so the product is imported without it.',
      duplicate_barcode: 'Another product has this barcode, so this one is imported without it.',
      matched_by_barcode: 'This product already has the row’s barcode, so the row updates it.',
      rounded_serial:
        'A spreadsheet rounded this IMEI or serial, so the product is imported without it.',
      invalid_serial: 'This is too long for a serial, so it is left out.',
      duplicate_serial: 'This serial is already in the shop or in another row, so it is left out.',
      corrected_serial:
        'This serial was corrected earlier, so it is left out. If it is another piece, add it in Receive stock.',
      suspect_serial:
        'This may be a mistyped IMEI or a product’s barcode. It is imported as written.',
      unpaired_serials: 'There is not one second IMEI for each first IMEI, so these are left out.',
      missing_serials: 'The quantity is more than the serials. Only units with a serial are added.',
      unexpected_serials: 'Your shop keeps this product by count, so its serials are left out.',
      counted_without_serials:
        'This will be kept by count. To keep it by IMEI, write its IMEIs or empty its quantity.',
      repeated_product: 'An earlier row has the same product. Their quantities are added together.',
      first_price_used: 'An earlier row has the same product with another price, which is used.',
      stock_unchanged: 'This product has been stocked before, so its quantity is not added again.',
      service_without_stock:
        'This is sold as a service, with no stock. To count a new item from Loyverse, set its “Track stock” to Y.',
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
      file_too_large: 'ফাইলটি ১০ এমবির চেয়ে বড়। কয়েকটি ছোট ফাইলে ভাগ করুন।',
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
      ambiguous_date_order: 'এই তারিখে হয়তো দিনের আগে মাস বা সাল লেখা। কোনটি আগে, ওপরে বেছে দিন।',
      failed_transaction: 'স্টেটমেন্ট অনুযায়ী এই লেনদেন শেষ হয়নি বা বাতিল হয়েছে।',
      unknown_status: 'এই স্ট্যাটাস তড়িৎ চেনে না। টাকা লেনদেন হয়ে থাকলে ওপরে এটি চালু করুন।',
      rounded_trx_id:
        'স্প্রেডশিট এই ট্রানজেকশন আইডি রাউন্ড করে ফেলেছে। নতুন করে সেভ না করে মূল ফাইলটি দিন।',
      invalid_trx_id: 'এই ট্রানজেকশন আইডি বেশি লম্বা, অথবা এর কিছু অক্ষর পড়া যাচ্ছে না।',
      missing_amount: 'টাকার ঘর খালি।',
      missing_date: 'তারিখের ঘর খালি।',
      invalid_date: 'তারিখটি ঠিক নেই। ২০২৬-১২-৩১ এভাবে লিখুন।',
      too_many_products: 'এই শিটে ২৫,০০০-এর বেশি সারি আছে। কয়েকটি ছোট ফাইলে ভাগ করুন।',
      missing_name: 'বাদ যাবে: নামের ঘর খালি।',
      text_too_long: 'বাদ যাবে: এটি ১২০ অক্ষরের চেয়ে লম্বা।',
      unreadable_text: 'বাদ যাবে: ফাইল সেভ করার সময় কিছু অক্ষর নষ্ট হয়েছে। .xlsx হিসেবে সেভ করুন।',
      missing_price: 'বাদ যাবে: দাম লেখা নেই।',
      variable_price:
        'বাদ যাবে: দামের ঘরে “variable” লেখা। সাধারণ দামটি লিখুন; বিক্রির সময় বদলানো যাবে।',
      conflicting_price:
        'বাদ যাবে: আগের একটি সারিতে এই নামে অন্য দাম আছে। এটির আলাদা নাম বা ভ্যারিয়েন্ট দিন।',
      archived_product: 'বাদ যাবে: পণ্যটি আর্কাইভে আছে। আগে ফিরিয়ে আনুন।',
      invalid_cost: 'এই কেনা দাম নেওয়া হবে না। ১২৫০.৫০ এভাবে লিখুন।',
      invalid_vat_rate: 'এই ভ্যাটের হার নেওয়া হবে না। ১৫% এভাবে লিখুন।',
      invalid_warranty: 'এই ওয়ারেন্টি নেওয়া হবে না। পুরো মাসে লিখুন, ১২০ পর্যন্ত।',
      invalid_quantity: 'এই পরিমাণ নেওয়া হবে না। ০ থেকে ১০,০০,০০০-এর মধ্যে পূর্ণ সংখ্যা লিখুন।',
      rounded_barcode: 'এক্সেল এই বারকোড রাউন্ড করে ফেলেছে, তাই পণ্যটি বারকোড ছাড়া যোগ হবে।',
      invalid_barcode: 'বারকোডটি বেশি লম্বা, তাই পণ্যটি বারকোড ছাড়া যোগ হবে।',
      duplicate_barcode: 'এই বারকোড অন্য পণ্যের, তাই পণ্যটি বারকোড ছাড়া যোগ হবে।',
      matched_by_barcode: 'সারির বারকোডটি আগে থেকেই এই পণ্যের, তাই এটিই আপডেট হবে।',
      rounded_serial: 'এক্সেল এই IMEI বা সিরিয়াল রাউন্ড করে ফেলেছে, তাই পণ্যটি এটি ছাড়া যোগ হবে।',
      invalid_serial: 'সিরিয়ালটি বেশি লম্বা, তাই নেওয়া হবে না।',
      duplicate_serial: 'এই সিরিয়াল দোকানে বা অন্য সারিতে আগেই আছে, তাই নেওয়া হবে না।',
      corrected_serial:
        'এই সিরিয়াল আগে সংশোধন করা হয়েছে, তাই নেওয়া হবে না। আলাদা পিস হলে সেটি নিজে স্টকে তুলুন।',
      suspect_serial: 'এটি ভুল IMEI বা পণ্যের বারকোড হতে পারে। যেমন লেখা আছে তেমনই যোগ হবে।',
      unpaired_serials: 'প্রথম আর দ্বিতীয় IMEI-এর সংখ্যা মেলেনি, তাই এগুলো নেওয়া হবে না।',
      missing_serials: 'সিরিয়ালের চেয়ে পরিমাণ বেশি। শুধু যেগুলোর সিরিয়াল আছে সেগুলো যোগ হবে।',
      unexpected_serials: 'দোকানে এই পণ্যের হিসাব গুনে রাখা হয়, তাই সিরিয়াল নেওয়া হবে না।',
      counted_without_serials:
        'এটির হিসাব গুনে রাখা হবে। IMEI ধরে রাখতে চাইলে IMEI লিখুন, অথবা পরিমাণের ঘর খালি করুন।',
      repeated_product: 'আগের একটি সারিতে একই পণ্য আছে। দুটির পরিমাণ যোগ করা হবে।',
      first_price_used: 'আগের একটি সারিতে একই পণ্যের অন্য দাম আছে, সেটিই নেওয়া হবে।',
      stock_unchanged: 'এই পণ্যের স্টক আগেই তোলা হয়েছে, তাই পরিমাণ আবার যোগ হবে না।',
      service_without_stock:
        'এটি স্টক ছাড়া সেবা হিসেবে বিক্রি হবে। Loyverse-এর নতুন পণ্য গুনে রাখতে চাইলে “Track stock” ঘরে Y লিখুন।',
    },
  },
});
