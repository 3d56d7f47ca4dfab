/** The messages of the field schemas. The app translates each into the user's language. */
export const VALIDATION_CODES = [
  'required',
  'name_too_long',
  'address_too_long',
  'footer_too_long',
  'note_too_long',
  'serial_too_long',
  'qr_payload_too_long',
  'amount_too_large',
  'amount_not_positive',
  'invalid_amount',
  'invalid_number',
  'invalid_rate',
  'invalid_email',
  'invalid_code',
  'invalid_slug',
  'invalid_bin',
  'zero_bin',
  'invalid_tin',
  'invalid_nid',
  'invalid_phone',
  'invalid_customer_phone',
  'invalid_contact_phone',
  'invalid_branch_code',
  'invalid_trx_id',
  'invalid_card_reference',
  'invalid_pack_size',
  'serial_is_retail_barcode',
  'retained_exceeds_counted',
  'too_few_photos',
  'too_many_photos',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** Returns the zod parameters that report a failed check as `validationCode`. */
export function createIssueParams(validationCode: ValidationCode): {error: ValidationCode} {
  return {error: validationCode};
}

export function isValidationCode(message: string): message is ValidationCode {
  return VALIDATION_CODES.some(validationCode => validationCode === message);
}

/** The range is part of the message, because a form keeps nothing else of an issue. */
export function formatRangeMessage(minimum: number, maximum: number): string {
  return `out_of_range: ${minimum} to ${maximum}`;
}

export function parseRangeMessage(message: string): {minimum: number; maximum: number} | null {
  const match = /^out_of_range: (-?\d+) to (-?\d+)$/.exec(message);
  return match && {minimum: Number(match[1]), maximum: Number(match[2])};
}
