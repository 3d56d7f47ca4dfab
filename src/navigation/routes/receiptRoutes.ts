import {PrinterSettingsScreen} from '../../screens/printer/PrinterSettingsScreen';
import {CreditNoteScreen} from '../../screens/receipt/CreditNoteScreen';
import {ReceiptScreen} from '../../screens/receipt/ReceiptScreen';
import {ReceiptSettingsScreen} from '../../screens/receipt/ReceiptSettingsScreen';
import {SlipScreen} from '../../screens/receipt/SlipScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {ReceiptParamList} from '../types';

export const RECEIPT_SCREENS: ScreenDefinitions<ReceiptParamList> = {
  Receipt: {component: ReceiptScreen, allowedRoles: ['cashier']},
  CreditNote: {component: CreditNoteScreen, allowedRoles: ['cashier']},
  // The role depends on the slip, so the screen checks it.
  Slip: {component: SlipScreen},
  PrinterSettings: {component: PrinterSettingsScreen},
  ReceiptSettings: {component: ReceiptSettingsScreen, allowedRoles: ['owner']},
};
