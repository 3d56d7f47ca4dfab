// The few facts about words that neither spelling nor sound can give. No brand belongs here.
import {listNormalizedWords} from './words';

/** Maps each word of each group to all the words of that group. */
function indexGroups(groups: string[]): Map<string, string[]> {
  return new Map(
    groups.map(listNormalizedWords).flatMap(words => words.map(word => [word, words] as const)),
  );
}

export const UNIT_SPELLINGS = indexGroups([
  'w watt watts wat oat ওয়াট',
  'v volt volts ভোল্ট',
  'a amp ampere অ্যাম্পিয়ার এম্পিয়ার',
  'mah এমএএইচ',
  'mb এমবি',
  'gb জিবি',
  'tb terabyte টিবি টেরাবাইট',
  'mm মিমি এমএম মিলিমিটার',
  'cm সেমি সেন্টিমিটার',
  'm meter meters metre metres mtr mitar মিটার',
  'inch inches in inchi ইঞ্চি ইঞ্চ',
  'ft feet foot ফুট ফিট',
  'yard yards গজ',
  'l liter liters litre litres ltr litar লিটার',
  'kg কেজি',
  'ton tons টন',
  'hz হার্জ হার্টজ',
  'mp megapixel মেগাপিক্সেল',
  'mbps এমবিপিএস',
  'va ভিএ',
  'port ports পোর্ট',
  'pin পিন',
  'channel ch চ্যানেল',
  ...['ah', 'kw', 'kva', 'ml', 'mhz', 'ghz', 'gbps', 'rpm', 'dpi', 'lumens', 'g', 'k'],
]);

export const SYNONYMS = indexGroups([
  'phone mobile smartphone ফোন মোবাইল',
  'watch smartwatch ghori ঘড়ি ঘরি',
  'refrigerator fridge frij ফ্রিজ',
  'tv television টিভি টেলিভিশন',
  'cover case কভার কাভার',
  'pendrive flashdrive পেনড্রাইভ',
  'fan pakha পাখা',
  'light bulb bati বাতি',
  'cable তার',
  'iron istri ইস্ত্রি',
  'stove cooker chula চুলা',
  'speaker soundbox সাউন্ডবক্স',
  'ink কালি',
  'pen kolom কলম',
  'black kalo কালো',
  'white sada সাদা',
  'red লাল',
  'blue নীল',
  'green সবুজ',
]);

/** A name with one of these is not the device that it mentions. */
export const ACCESSORY_WORDS = new Set(
  listNormalizedWords(`cover case glass protector guard skin strap holder stand mount bag sleeve
    pouch charger adapter cable battery কভার কেস গ্লাস প্রটেক্টর চার্জার ক্যাবল কেবল ব্যাটারি`),
);

/** The rest of a name after one of these describes another product. */
export const PREPOSITIONS = new Set(['for', 'with', 'without']);

/** Words of a query that the name need not have. */
export const STOP_WORDS = new Set(listNormalizedWords('for with and er jonno এর জন্য'));

/** After one of these, even a single digit can be a model number, as in `8 pro`. */
export const MODEL_SUFFIXES = new Set(
  listNormalizedWords('pro max plus ultra mini lite প্রো ম্যাক্স প্লাস আল্ট্রা মিনি'),
);
