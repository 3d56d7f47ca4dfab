import {defineMessages} from '../defineMessages';

export const devices = defineMessages({
  en: {
    title: 'Devices',
    summary: 'Sign out a lost or old phone',
    offline: 'The list of the shop’s phones comes from the server.',
    thisPhone: 'This phone',
    nobodySignedIn: 'Nobody signed in',
    status: {signed_out: 'Signed out', retired: 'Retired'},
    erasurePending: 'The shop’s data stays on it until it next connects.',
    erased: 'The shop’s data has been removed from it.',
    undelivered_one:
      'The shop’s data has been removed, except {{count, number}} sale, change or photo that did not sync. Sign in on that phone to deal with it.',
    undelivered_other:
      'The shop’s data has been removed, except {{count, number}} sales, changes or photos that did not sync. Sign in on that phone to deal with them.',
    signOut: {
      action: 'Sign out',
      title: 'Sign out Device {{deviceNumber, number}}?',
      message:
        'When it next connects, everyone on it is signed out. It sends any waiting sales for you to review, then removes the shop’s data.',
      ownMessage:
        'This is the phone in your hand. It syncs, signs everyone out and removes the shop’s data. Signing in again needs an email code and a new download.',
      confirm: 'Sign out and remove data',
    },
    retire: {
      action: 'Retire',
      title: 'Retire Device {{deviceNumber, number}}?',
      message:
        'For a phone that is broken or gone for good. It is signed out and no longer named before exports. If it ever connects again, its waiting sales still arrive for you to review.',
      confirm: 'Retire this device',
    },
  },
  bn: {
    title: 'ডিভাইস',
    summary: 'হারানো বা পুরোনো ফোন সাইন আউট করুন',
    offline: 'দোকানের ফোনগুলোর তালিকা সার্ভার থেকে আসে।',
    thisPhone: 'এই ফোন',
    nobodySignedIn: 'কেউ সাইন ইন করা নেই',
    status: {signed_out: 'সাইন আউট করা', retired: 'বাদ দেওয়া'},
    erasurePending: 'ফোনটি আবার ইন্টারনেট না পাওয়া পর্যন্ত দোকানের তথ্য এতে থাকবে।',
    erased: 'দোকানের তথ্য ফোনটি থেকে মুছে গেছে।',
    undelivered_one:
      'দোকানের তথ্য মুছে গেছে, তবে সিঙ্ক না হওয়া {{count, number}}টি বিক্রি, পরিবর্তন বা ছবি রয়ে গেছে। ওই ফোনে সাইন ইন করে দেখুন।',
    undelivered_other:
      'দোকানের তথ্য মুছে গেছে, তবে সিঙ্ক না হওয়া {{count, number}}টি বিক্রি, পরিবর্তন বা ছবি রয়ে গেছে। ওই ফোনে সাইন ইন করে দেখুন।',
    signOut: {
      action: 'সাইন আউট',
      title: 'ডিভাইস {{deviceNumber, number}} সাইন আউট করবেন?',
      message:
        'ফোনটি ইন্টারনেট পেলেই এতে সবাই সাইন আউট হয়ে যাবেন। জমা থাকা বিক্রি আপনার দেখার জন্য পাঠিয়ে এটি দোকানের তথ্য মুছে ফেলবে।',
      ownMessage:
        'এটি আপনার হাতের ফোন। সিঙ্কের পর সবাই সাইন আউট হবেন, দোকানের তথ্যও মুছে যাবে। আবার সাইন ইন করতে ইমেইলের কোড আর নতুন করে ডাউনলোড লাগবে।',
      confirm: 'সাইন আউট করে তথ্য মুছুন',
    },
    retire: {
      action: 'বাদ দিন',
      title: 'ডিভাইস {{deviceNumber, number}} বাদ দেবেন?',
      message:
        'যে ফোন নষ্ট বা আর ফিরবে না, তার জন্য। এটি সাইন আউট হবে, এক্সপোর্টের আগে এর নামও আর আসবে না। কখনো ইন্টারনেট পেলে এর জমা থাকা বিক্রি আপনার দেখার জন্য চলে আসবে।',
      confirm: 'ডিভাইসটি বাদ দিন',
    },
  },
});
