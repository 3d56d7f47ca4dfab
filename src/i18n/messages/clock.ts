import {defineMessages} from '../defineMessages';

export const clock = defineMessages({
  en: {
    title: 'This phone’s clock is wrong',
    serverTime: 'Correct time',
    deviceTime: 'Phone’s time',
    choiceMessage:
      'Receipts and warranties get the time that you choose. The owner is told about anything saved with a wrong time.',
    useServerTime: 'Use the correct time',
    useDeviceTime: 'Use the phone’s time',
    manualTitle: 'What time is it now?',
    deviceShows: 'Phone: {{time}}',
    manualMessage: 'This phone’s clock looks wrong. Enter the date and time for receipts.',
    fields: {
      day: 'Day',
      month: 'Month',
      year: 'Year',
      hour: 'Hour (1–12)',
      minute: 'Minute',
      period: 'AM or PM',
    },
    periods: {am: 'AM', pm: 'PM'},
    choosePeriod: 'Choose AM or PM',
    tooEarly: 'It cannot be earlier than the last sync, {{lastSync}}',
    tooLate:
      'That is over {{dayCount, number}} days after the last sync, {{lastSync}}. Check the date, or correct the phone’s clock',
    useManualTime: 'Use this time',
    warning:
      'This phone’s clock is more than {{minuteCount, number}} minutes off. Correct its date and time, or receipts can show the wrong time.',
    unverifiedWarning: 'This phone’s clock looks wrong. Check its date and time.',
    correctedNotice: 'This phone’s clock is wrong. Receipts use the corrected time.',
    setTime: 'Set time',
  },
  bn: {
    title: 'ফোনের ঘড়িতে সময় ভুল',
    serverTime: 'সঠিক সময়',
    deviceTime: 'ফোনের সময়',
    choiceMessage:
      'যে সময় বেছে নেবেন, রসিদ ও ওয়ারেন্টিতে সেটাই বসবে। ভুল সময়ে কিছু সেভ হলে মালিককে জানানো হবে।',
    useServerTime: 'সঠিক সময় নিন',
    useDeviceTime: 'ফোনের সময়ই রাখুন',
    manualTitle: 'এখন কয়টা বাজে?',
    deviceShows: 'ফোনে: {{time}}',
    manualMessage: 'ফোনের ঘড়ি ভুল মনে হচ্ছে। রসিদের জন্য এখনকার তারিখ ও সময় লিখুন।',
    fields: {
      day: 'তারিখ',
      month: 'মাস',
      year: 'সাল',
      hour: 'ঘণ্টা (১–১২)',
      minute: 'মিনিট',
      period: 'দুপুর ১২টার আগে না পরে',
    },
    periods: {am: 'দুপুর ১২টার আগে', pm: 'দুপুর ১২টা বা পরে'},
    choosePeriod: 'দুপুর ১২টার আগে না পরে, বাছুন',
    tooEarly: 'শেষ সিঙ্কের ({{lastSync}}) আগের সময় দেওয়া যাবে না',
    tooLate:
      'এটি শেষ সিঙ্কের ({{lastSync}}) {{dayCount, number}} দিনেরও পরে। তারিখ দেখে নিন, অথবা ফোনের ঘড়ি ঠিক করুন',
    useManualTime: 'এই সময় নিন',
    warning:
      'এই ফোনের ঘড়িতে {{minuteCount, number}} মিনিটের বেশি গরমিল। তারিখ ও সময় ঠিক করুন, নইলে রসিদে ভুল সময় আসতে পারে।',
    unverifiedWarning: 'ফোনের ঘড়ি ভুল মনে হচ্ছে। তারিখ ও সময় দেখে নিন।',
    correctedNotice: 'ফোনের ঘড়িতে সময় ভুল। রসিদে ঠিক করা সময় বসছে।',
    setTime: 'সময় দিন',
  },
});
