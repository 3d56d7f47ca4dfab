import {
  formatBin,
  formatMoney,
  formatMoneyInput,
  formatNumber,
  formatPhone,
  getDhakaDate,
  getDhakaTime,
  getProductName,
  localizeDigits,
  omitIfContained,
  type Language,
  type Product,
  type ProductCategory,
  type ProductNames,
} from '@torit/domain';
import {format} from 'date-fns/format';
import {bn} from 'date-fns/locale/bn';
import {enUS} from 'date-fns/locale/en-US';
import {parseISO} from 'date-fns/parseISO';
import {getCategoryLabel} from './categories';
import {joinDetails} from './joinDetails';

const DATE_LOCALES = {bn, en: enUS};

/** Bengali names the part of the day before the time. `endHour` is exclusive. */
const BENGALI_DAY_PERIODS = [
  {endHour: 4, label: 'রাত'},
  {endHour: 6, label: 'ভোর'},
  {endHour: 12, label: 'সকাল'},
  {endHour: 15, label: 'দুপুর'},
  {endHour: 18, label: 'বিকাল'},
  {endHour: 20, label: 'সন্ধ্যা'},
  {endHour: 24, label: 'রাত'},
];

/** A `date` is `yyyy-MM-dd`, a `month` is `yyyy-MM`, and a `timestamp` is shown in Dhaka time. */
export interface Formatters {
  language: Language;
  formatMoney(amountMinor: number): string;
  /** For tiles and lists, where whole taka have no decimals: `৳250`, `৳12.50` */
  formatPrice(amountMinor: number): string;
  formatMoneyInput(amountMinor: number): string;
  formatNumber(value: number): string;
  /** Converts digits without grouping them. */
  formatDigits(value: string | number): string;
  formatPercent(ratePct: number): string;
  formatPhone(phone: string): string;
  formatBin(bin: string): string;
  /** `7 Jan 2027` */
  formatDate(date: string): string;
  /** `Thu, 7 Jan 2027` */
  formatDateWithWeekday(date: string): string;
  /** `January 2027` */
  formatMonth(month: string): string;
  /** `3:10 PM`, `বিকাল ৩:১০` */
  formatTime(timestamp: string): string;
  /** `7 Jan 2027, 3:10 PM` */
  formatDateTime(timestamp: string): string;
  formatCategory(category: ProductCategory): string;
  formatProductName(product: ProductNames): string;
  /** The name with the variant: `Galaxy A55 8/256 GB` */
  formatModelName(product: ProductNames & {variant: string | null}): string;
  /** The brand and the variant, unless the name contains them: `Samsung · 8/256 GB` */
  formatProductDetails(product: Product): string;
}

function formatTwelveHourTime(timestamp: string, language: Language): string {
  const [hourText, minuteText] = getDhakaTime(timestamp).split(':');
  const hour = Number(hourText);
  const time = localizeDigits(`${hour % 12 || 12}:${minuteText}`, language);
  if (language === 'en') {
    return `${time} ${hour < 12 ? 'AM' : 'PM'}`;
  }
  const [period] = BENGALI_DAY_PERIODS.filter(({endHour}) => hour < endHour);
  return `${period.label} ${time}`;
}

function createFormatters(language: Language): Formatters {
  const formatCalendarDate = (date: string, pattern: string): string =>
    localizeDigits(format(parseISO(date), pattern, {locale: DATE_LOCALES[language]}), language);
  const formatDate = (date: string): string => formatCalendarDate(date, 'd MMM yyyy');
  const formatTime = (timestamp: string): string => formatTwelveHourTime(timestamp, language);

  return {
    language,
    formatMoney: amountMinor => formatMoney(amountMinor, language),
    formatPrice: amountMinor => formatMoney(amountMinor, language).replace(/\.(00|০০)$/, ''),
    formatMoneyInput: amountMinor => formatMoneyInput(amountMinor, language),
    formatNumber: value => formatNumber(value, language),
    formatDigits: value => localizeDigits(value, language),
    formatPercent: ratePct => `${localizeDigits(ratePct, language)}%`,
    formatPhone: phone => localizeDigits(formatPhone(phone), language),
    formatBin: bin => localizeDigits(formatBin(bin), language),
    formatDate,
    formatDateWithWeekday: date => formatCalendarDate(date, 'EEE, d MMM yyyy'),
    formatMonth: month => formatCalendarDate(month, 'LLLL yyyy'),
    formatTime,
    formatDateTime: timestamp => `${formatDate(getDhakaDate(timestamp))}, ${formatTime(timestamp)}`,
    formatCategory: category => getCategoryLabel(category, language),
    formatProductName: product => getProductName(product, language),
    formatModelName: product =>
      [getProductName(product, language), product.variant].filter(Boolean).join(' '),
    formatProductDetails(product) {
      const name = getProductName(product, language);
      return joinDetails(
        omitIfContained(product.brand, name),
        omitIfContained(product.variant, name),
      );
    },
  };
}

export const FORMATTERS_BY_LANGUAGE: Record<Language, Formatters> = {
  bn: createFormatters('bn'),
  en: createFormatters('en'),
};
