import {defineMessages} from '../defineMessages';

export const photos = defineMessages({
  en: {
    title: 'Photos',
    addPhoto: 'Add photo',
    addPhotoTo: 'Add photo: {{label}}',
    photoLabel: 'Photo {{position, number}}',
    removePhoto: 'Remove {{label}}',
    takePhoto: 'Take photo',
    photoCount: '{{photoCount, number}} of {{maxCount, number}} photos',
    tooLarge: 'This photo is over {{maxMegabytes, number}} MB. Take it again',
    deniedMessage: 'To take photos, allow the camera in settings and come back.',
    notUploaded: 'Not uploaded yet',
  },
  bn: {
    title: 'ছবি',
    addPhoto: 'ছবি দিন',
    addPhotoTo: 'ছবি দিন: {{label}}',
    photoLabel: 'ছবি {{position, number}}',
    removePhoto: '{{label}} বাদ দিন',
    takePhoto: 'ছবি তুলুন',
    photoCount: '{{maxCount, number}}টির মধ্যে {{photoCount, number}}টি ছবি',
    tooLarge: 'ছবিটি {{maxMegabytes, number}} এমবির চেয়ে বড়। আবার তুলুন',
    deniedMessage: 'ছবি তুলতে সেটিংসে ক্যামেরার অনুমতি দিয়ে ফিরে আসুন।',
    notUploaded: 'এখনো আপলোড হয়নি',
  },
});
