import {defineMessages} from '../defineMessages';

export const account = defineMessages({
  en: {
    title: 'Data and account',
    records:
      'All branches, staff, products, stock, customers, sales, EMI plans, claims, trade-ins and statements',
    photos: 'All photos, and sellers’ NID details',
    export: {
      title: 'Data export',
      includedTitle: 'In the ZIP file',
      formats: 'Every list as CSV for Excel, and as JSON. Amounts are in poisha',
      excludedTitle: 'Not included',
      secrets: 'Gateway credentials and sign-in codes',
      unsyncedWork: 'Work that has not reached the server. Sync the shop’s other phones first',
      privacy: 'Anyone who gets the file can read it. Keep it somewhere private.',
      start: 'Export and share',
      keepOpen: 'Leaving this screen stops the export.',
      phases: {
        sync: 'Step 1 of 4: syncing',
        records: 'Step 2 of 4: saving records',
        photos: 'Step 3 of 4: saving photos',
        zip: 'Step 4 of 4: making the ZIP file',
      },
    },
    deletion: {
      title: 'Delete account',
      warning:
        'This deletes {{businessName}} for everyone and cannot be undone. Export first to keep your VAT records.',
      deletedTitle: 'What is deleted',
      access: 'Gateway credentials and everyone’s access',
      deviceCopies:
        'The copy on this phone, and on other phones when Torit next starts there with a connection, with any unsynced sales',
      slug: 'The shop handle, which anyone can then take',
      exportFirst: 'Export data first',
      start: 'Delete this shop',
      confirmTitle: 'Delete {{businessName}}?',
      confirmMessage: 'To confirm, type the shop’s handle:',
      confirm: 'Delete forever',
    },
  },
  bn: {
    title: 'তথ্য ও অ্যাকাউন্ট',
    records: 'সব শাখা, কর্মী, পণ্য, স্টক, ক্রেতা, বিক্রি, কিস্তি, ক্লেইম, পুরোনো কেনা ও স্টেটমেন্ট',
    photos: 'সব ছবি ও বিক্রেতাদের এনআইডির তথ্য',
    export: {
      title: 'তথ্য এক্সপোর্ট',
      includedTitle: 'ZIP ফাইলে যা থাকবে',
      formats: 'প্রতিটি তালিকা এক্সেলের জন্য CSV আর JSON আকারে। টাকার অঙ্ক পয়সায় লেখা',
      excludedTitle: 'যা থাকবে না',
      secrets: 'গেটওয়ের গোপন তথ্য ও সাইন ইন কোড',
      unsyncedWork: 'যে কাজ সার্ভারে পৌঁছায়নি। আগে দোকানের অন্য ফোনগুলো সিঙ্ক করুন',
      privacy: 'ফাইলটি যে পাবে সে-ই পড়তে পারবে। নিরাপদ জায়গায় রাখুন।',
      start: 'এক্সপোর্ট ও শেয়ার করুন',
      keepOpen: 'এই স্ক্রিন ছেড়ে গেলে এক্সপোর্ট বন্ধ হয়ে যাবে।',
      phases: {
        sync: 'ধাপ ১/৪: সিঙ্ক হচ্ছে',
        records: 'ধাপ ২/৪: হিসাব নামানো হচ্ছে',
        photos: 'ধাপ ৩/৪: ছবি নামানো হচ্ছে',
        zip: 'ধাপ ৪/৪: ZIP ফাইল তৈরি হচ্ছে',
      },
    },
    deletion: {
      title: 'অ্যাকাউন্ট মুছুন',
      warning:
        '{{businessName}} সবার জন্য মুছে যাবে, আর ফেরানো যাবে না। ভ্যাটের হিসাব রাখতে আগে এক্সপোর্ট করুন।',
      deletedTitle: 'যা মুছে যাবে',
      access: 'গেটওয়ের গোপন তথ্য ও সবার সাইন ইন',
      deviceCopies:
        'এই ফোনের কপি, আর অন্য ফোনে ইন্টারনেটসহ তড়িৎ চালু হলেই সেই ফোনের কপি, সিঙ্ক না হওয়া বিক্রিসহ',
      slug: 'দোকানের আইডি, যা পরে যে কেউ নিতে পারবে',
      exportFirst: 'আগে তথ্য এক্সপোর্ট করুন',
      start: 'এই দোকান মুছুন',
      confirmTitle: '{{businessName}} মুছবেন?',
      confirmMessage: 'নিশ্চিত করতে দোকানের আইডি লিখুন:',
      confirm: 'চিরতরে মুছুন',
    },
  },
});
