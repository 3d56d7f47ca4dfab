import {defineMessages} from '../defineMessages';

export const download = defineMessages({
  en: {
    screenTitle: 'Not ready yet',
    title: 'Downloading the shop’s data',
    stage: {
      selling: 'Products and stock come first. You can sell as soon as they are here.',
      history:
        'Selling works now. Totals, returns, stock counts and reports open when the older records are here.',
      restricted:
        'Buying prices and trade-in details are coming to this phone. Selling works meanwhile.',
    },
    offline: 'Connect to the internet to continue.',
  },
  bn: {
    screenTitle: 'একটু অপেক্ষা করুন',
    title: 'দোকানের তথ্য ডাউনলোড হচ্ছে',
    stage: {
      selling: 'আগে পণ্য ও স্টক আসছে। এগুলো এলেই বিক্রি করতে পারবেন।',
      history: 'এখন বিক্রি করা যাবে। পুরোনো হিসাব এলে মোট বিক্রি, ফেরত, স্টক গণনা ও রিপোর্ট খুলবে।',
      restricted: 'কেনা দাম ও পুরোনো ডিভাইস কেনার তথ্য এই ফোনে আসছে। এর মধ্যেও বিক্রি করা যাবে।',
    },
    offline: 'বাকিটা নামাতে ইন্টারনেট চালু করুন।',
  },
});
