import {PrinterSettingsScreen} from '../../screens/printer/PrinterSettingsScreen';
import {ClaimSlipScreen} from '../../screens/receipt/ClaimSlipScreen';
import {CreditNoteScreen} from '../../screens/receipt/CreditNoteScreen';
import {ReceiptScreen} from '../../screens/receipt/ReceiptScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type ReceiptParamList = {
  Receipt: {
    saleId: string;
    /** Set when Checkout opens the screen; absent for a reprint. */
    newSale?: {shouldPrint: boolean};
  };
  CreditNote: {creditNoteId: string};
  ClaimSlip: {claimId: string};
  PrinterSettings: undefined;
};

export const RECEIPT_SCREENS: ScreenDefinitions<ReceiptParamList> = {
  Receipt: {component: ReceiptScreen, allowedRoles: ['cashier']},
  CreditNote: {component: CreditNoteScreen, allowedRoles: ['cashier']},
  ClaimSlip: {component: ClaimSlipScreen, allowedRoles: ['service_desk']},
  PrinterSettings: {component: PrinterSettingsScreen},
};
