import {salePayloadSchema} from '@torit/domain';
import fc from 'fast-check';
import {buildCart, buildPartialPayment} from '../../__tests__/support/carts';
import {
  buildBranch,
  buildBulkLine,
  buildBulkProduct,
  buildCustomer,
  buildSalePayload,
} from '../../dev/fixtures';
import {buildSettlement} from './settlement';

const WALLET_TENDER = {method: 'walletA', trxId: 'ABCD1234'};
const EXACT_CASH_DRAFT = {type: 'cash', entry: {type: 'exact'}};
const WALLET_DRAFT = {type: 'walletOrCard', validation: {tender: WALLET_TENDER, issue: null}};
const BLANK_WALLET_DRAFT = {
  type: 'walletOrCard',
  validation: {tender: null, issue: 'missing_trx_id'},
};
const EMI_DRAFT = {type: 'emi', tenure: {months: 6, markupPct: 10}};
const DUE_DRAFT = {type: 'due', dueDate: '2027-01-14'};

function buildCashDraft(amountMinor) {
  return {type: 'cash', entry: {type: 'preset', amountMinor}};
}

function buildPricedCart(priceMinor, overrides = {}) {
  return buildCart([buildBulkLine(buildBulkProduct({priceMinor}))], overrides);
}

describe('buildSettlement', () => {
  test('records the amount due, and the tendered cash beside it', () => {
    const {settlement} = buildSettlement(buildPricedCart(850_00), buildCashDraft(1_000_00));

    expect(settlement).toEqual({
      payments: [{method: 'cash', trxId: null, amountMinor: 850_00}],
      cashTenderedMinor: 1_000_00,
      emiTenure: null,
    });
  });

  test('pays the remainder with the selected method', () => {
    const cart = buildPricedCart(850_00, {partialPayments: [buildPartialPayment(300_00)]});

    expect(buildSettlement(cart, WALLET_DRAFT).settlement.payments).toEqual([
      {method: 'cash', trxId: null, amountMinor: 300_00},
      {method: 'walletA', trxId: 'ABCD1234', amountMinor: 550_00},
    ]);
  });

  test('adds the cash tendered for each cash payment', () => {
    const partialPayments = [buildPartialPayment(450_00, {changeMinor: 50_00})];
    const cart = buildPricedCart(850_00, {partialPayments});

    expect(buildSettlement(cart, buildCashDraft(500_00)).settlement.cashTenderedMinor).toBe(
      1_000_00,
    );
  });

  test('returns as change the cash that exceeds a lowered total', () => {
    const partialPayments = [
      buildPartialPayment(500_00, {tender: WALLET_TENDER}),
      buildPartialPayment(400_00),
    ];
    const cart = buildPricedCart(850_00, {partialPayments});

    expect(buildSettlement(cart, EXACT_CASH_DRAFT).settlement).toMatchObject({
      payments: [
        {method: 'walletA', amountMinor: 500_00},
        {method: 'cash', amountMinor: 350_00},
      ],
      cashTenderedMinor: 400_00,
    });
  });

  test('finances the total less the down payment, without the markup', () => {
    const partialPayments = [buildPartialPayment(10_000_00)];
    const cart = buildPricedCart(50_000_00, {customer: buildCustomer(), partialPayments});

    expect(buildSettlement(cart, EMI_DRAFT).settlement).toMatchObject({
      payments: [{amountMinor: 10_000_00}, {method: 'emi', amountMinor: 40_000_00}],
      emiTenure: {months: 6, markupPct: 10},
    });
  });

  test.each([buildCashDraft(500_00), BLANK_WALLET_DRAFT, EMI_DRAFT])(
    'ignores a $type draft after a 100%% discount',
    draft => {
      const cart = buildPricedCart(1_300_00, {discount: {type: 'percent', ratePct: 100}});

      expect(buildSettlement(cart, draft).settlement).toEqual({
        payments: [],
        cashTenderedMinor: null,
        emiTenure: null,
      });
    },
  );

  test.each([
    [{reason: 'insufficient_cash', shortfallMinor: 350_00}, {}, buildCashDraft(500_00)],
    [{reason: 'missing_trx_id'}, {}, BLANK_WALLET_DRAFT],
    [
      {reason: 'overpaid', excessMinor: 1},
      {partialPayments: [buildPartialPayment(850_01, {tender: WALLET_TENDER})]},
      EXACT_CASH_DRAFT,
    ],
    [
      {reason: 'too_many_payments'},
      {partialPayments: Array(10).fill(buildPartialPayment(1_00))},
      WALLET_DRAFT,
    ],
    [{reason: 'missing_due_customer'}, {customer: null}, DUE_DRAFT],
    [{reason: 'missing_tenure'}, {customer: buildCustomer()}, {type: 'emi', tenure: null}],
    [{reason: 'missing_customer_phone'}, {customer: null}, EMI_DRAFT],
    [{reason: 'missing_customer_phone'}, {customer: buildCustomer({phone: null})}, EMI_DRAFT],
  ])('returns the blocker %j', (expected, overrides, draft) => {
    expect(buildSettlement(buildPricedCart(850_00, overrides), draft).blocker).toEqual(expected);
  });

  test('returns only settlements that the sale operation accepts', () => {
    const amounts = fc.integer({min: 1, max: 1_00_000_00});
    const drafts = fc.constantFrom(
      EXACT_CASH_DRAFT,
      buildCashDraft(2_00_000_00),
      WALLET_DRAFT,
      EMI_DRAFT,
      DUE_DRAFT,
    );

    fc.assert(
      fc.property(
        amounts,
        fc.array(amounts, {maxLength: 3}),
        drafts,
        (priceMinor, paidAmounts, draft) => {
          const partialPayments = paidAmounts.map(amountMinor => buildPartialPayment(amountMinor));
          const cart = buildPricedCart(priceMinor, {customer: buildCustomer(), partialPayments});
          const {settlement} = buildSettlement(cart, draft);
          fc.pre(settlement !== null);
          const payload = buildSalePayload({...cart, ...settlement, branchId: buildBranch().id});

          expect(salePayloadSchema.safeParse(payload).error).toBeUndefined();
        },
      ),
      {seed: 1},
    );
  });
});
