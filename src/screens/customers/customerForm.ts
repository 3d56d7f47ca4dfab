import {
  addressSchema,
  binInputSchema,
  createOptionalInputSchema,
  customerPhoneSchema,
  nameSchema,
  normalizeDigitString,
  type Customer,
} from '@torit/domain';
import {z} from 'zod';
import type {Formatters} from '../../i18n/formatters';

export const customerFormSchema = z.object({
  name: nameSchema,
  phone: createOptionalInputSchema(customerPhoneSchema),
  address: createOptionalInputSchema(addressSchema),
  bin: createOptionalInputSchema(binInputSchema),
});

type CustomerFormValues = z.input<typeof customerFormSchema>;

/** Starts a new customer from `searchText`, as the phone if it is a number and else as the name. */
export function buildNewCustomerValues(searchText: string): CustomerFormValues {
  const text = searchText.trim();
  const isPhone = /^\+?\d+$/.test(normalizeDigitString(text));
  return {name: isPhone ? '' : text, phone: isPhone ? text : '', address: '', bin: ''};
}

export function convertToFormValues(
  {name, phone, address, bin}: Customer,
  {formatPhone, formatBin}: Formatters,
): CustomerFormValues {
  return {
    name,
    phone: phone ? formatPhone(phone) : '',
    address: address ?? '',
    bin: bin ? formatBin(bin) : '',
  };
}
