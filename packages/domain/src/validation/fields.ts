// Each schema normalizes its input and accepts its own output, because a value is parsed by the
// form, by the device's operation and again by the server.
import {z} from 'zod';
import {convertToAsciiDigits} from '../text/digits';
import {
  isCardNumber,
  normalizeCode,
  normalizeDigitString,
  normalizeSerial,
  parseCustomerPhone,
  parsePhone,
  ZERO_BIN,
} from '../text/identifiers';
import {removeUnpairedSurrogates} from '../text/surrogates';
import {LIMITS} from './limits';
import {formatRangeMessage, createIssueParams, type ValidationCode} from './validationCodes';

const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Cc}/gu;

// PostgreSQL refuses U+0000 and unpaired surrogates. Line feeds stay.
function sanitizeText(text: string): string {
  return removeUnpairedSurrogates(text)
    .replace(/\t/g, ' ')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .trim();
}

function joinLines(text: string): string {
  return text.replace(/\n/g, ' ');
}

function createTextSchema(maxLength: number, tooLongCode: ValidationCode): z.ZodString {
  return z
    .string(createIssueParams('required'))
    .overwrite(sanitizeText)
    .max(maxLength, createIssueParams(tooLongCode));
}

function createDigitStringSchema(pattern: RegExp, invalidCode: ValidationCode): z.ZodString {
  return z.string().overwrite(normalizeDigitString).regex(pattern, createIssueParams(invalidCode));
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  return z
    .number(createIssueParams('invalid_number'))
    .int(createIssueParams('invalid_number'))
    .min(minimum, formatRangeMessage(minimum, maximum))
    .max(maximum, formatRangeMessage(minimum, maximum));
}

export const idSchema = z.uuid(createIssueParams('required')).toLowerCase();
export const timestampSchema = z.iso.datetime({precision: 3});
export const dateSchema = z.iso.date();

/** The `...TextSchema` variants accept an empty string. */
export const nameTextSchema = createTextSchema(LIMITS.nameLength, 'name_too_long').overwrite(
  joinLines,
);
export const addressTextSchema = createTextSchema(LIMITS.addressLength, 'address_too_long');
export const noteTextSchema = createTextSchema(LIMITS.noteLength, 'note_too_long');
export const receiptFooterSchema = createTextSchema(LIMITS.footerLength, 'footer_too_long');

export const nameSchema = nameTextSchema.min(1, createIssueParams('required'));
export const addressSchema = addressTextSchema.min(1, createIssueParams('required'));
export const noteSchema = noteTextSchema.min(1, createIssueParams('required'));
export const qrPayloadSchema = createTextSchema(LIMITS.qrPayloadLength, 'qr_payload_too_long').min(
  1,
  createIssueParams('required'),
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, {...createIssueParams('invalid_email'), abort: true})
  .regex(z.regexes.email, createIssueParams('invalid_email'));
export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/, createIssueParams('invalid_slug'));
export const oneTimeCodeSchema = createDigitStringSchema(/^\d{6}$/, 'invalid_code');
/** Accepts `ZERO_BIN`, which stored customers and queued documents can have. */
export const binSchema = createDigitStringSchema(/^\d{13}$/, 'invalid_bin');
export const binInputSchema = binSchema.refine(
  bin => bin !== ZERO_BIN,
  createIssueParams('zero_bin'),
);
export const tinSchema = createDigitStringSchema(/^\d{12}$/, 'invalid_tin');
export const nidSchema = createDigitStringSchema(/^(\d{10}|\d{13}|\d{17})$/, 'invalid_nid');
export const phoneSchema = z
  .string()
  .overwrite(input => parsePhone(input) ?? input)
  .refine(phone => parsePhone(phone) !== null, createIssueParams('invalid_phone'));
export const customerPhoneSchema = z
  .string()
  .overwrite(input => parseCustomerPhone(input) ?? input)
  .refine(phone => parseCustomerPhone(phone) !== null, createIssueParams('invalid_customer_phone'));
/** Unlike `phoneSchema`, it keeps the punctuation and accepts landlines and several numbers. */
export const contactPhoneSchema = z
  .string()
  .trim()
  .overwrite(convertToAsciiDigits)
  .regex(/^[\d+(][\d+(),/ -]{3,48}\d$/, createIssueParams('invalid_contact_phone'));

const codeSchema = z.string().overwrite(normalizeCode);
export const branchCodeSchema = codeSchema.regex(
  /^[A-Z0-9]{3}$/,
  createIssueParams('invalid_branch_code'),
);
export const trxIdSchema = codeSchema.regex(
  /^[A-Z0-9]{8,12}$/,
  createIssueParams('invalid_trx_id'),
);
export const cardReferenceSchema = codeSchema.refine(
  reference => /^[A-Z0-9/-]{1,30}$/.test(reference) && !isCardNumber(reference),
  createIssueParams('invalid_card_reference'),
);
export const barcodeSchema = codeSchema
  .min(1, createIssueParams('required'))
  .max(LIMITS.serialLength, createIssueParams('serial_too_long'));
/** A payload keeps a serial as it was queued, because the unit's id derives from that text. */
export const serialSchema = barcodeSchema;
export const serialInputSchema = serialSchema.overwrite(normalizeSerial);

export const amountSchema = z
  .number(createIssueParams('invalid_amount'))
  .int(createIssueParams('invalid_amount'))
  .min(0, createIssueParams('invalid_amount'))
  .max(LIMITS.amountMinor, createIssueParams('amount_too_large'));
export const positiveAmountSchema = amountSchema.min(1, createIssueParams('amount_not_positive'));
export const ratePctSchema = z
  .number(createIssueParams('invalid_rate'))
  .min(0, createIssueParams('invalid_rate'))
  .max(100, createIssueParams('invalid_rate'))
  .multipleOf(0.01, createIssueParams('invalid_rate'));
export const lineQuantitySchema = createIntegerSchema(1, LIMITS.lineQuantity);
export const pieceCountSchema = createIntegerSchema(0, LIMITS.movementPieceCount);
export const packSizeSchema = createIntegerSchema(1, LIMITS.packSize);
export const warrantyMonthsSchema = createIntegerSchema(0, LIMITS.warrantyMonths);
export const emiMonthsSchema = createIntegerSchema(1, LIMITS.emiMonths);
export const photoIdsSchema = z
  .array(idSchema)
  .max(LIMITS.photoCount, createIssueParams('too_many_photos'));
