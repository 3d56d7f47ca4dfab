import {PrinterSettingsScreen} from '../../screens/printer/PrinterSettingsScreen';
import {ClaimSlipScreen} from '../../screens/receipt/ClaimSlipScreen';
import {CreditNoteScreen} from '../../screens/receipt/CreditNoteScreen';
import {ReceiptScreen} from '../../screens/receipt/ReceiptScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {ReceiptParamList} from '../types';

export const RECEIPT_SCREENS: ScreenDefinitions<ReceiptParamList> = {
  Receipt: {component: ReceiptScreen, allowedRoles: ['cashier']},
  CreditNote: {component: CreditNoteScreen, allowedRoles: ['cashier']},
  ClaimSlip: {component: ClaimSlipScreen, allowedRoles: ['service_desk']},
  PrinterSettings: {component: PrinterSettingsScreen},
};
