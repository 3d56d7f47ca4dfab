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

export const RECEIPT_SCREENS: Partial<ScreenDefinitions<ReceiptParamList>> = {};
