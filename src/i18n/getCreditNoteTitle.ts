import {isVatRegistered, type CreditNote} from '@torit/domain';
import type {TFunction} from 'i18next';

/** A credit note is a VAT document, so the return of a cash memo has another title. */
export function getCreditNoteTitle({seller}: CreditNote, t: TFunction): string {
  return t(isVatRegistered(seller) ? 'receipt.titles.creditNote' : 'receipt.titles.returnNote');
}
