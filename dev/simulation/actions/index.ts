import {OperationRejectedError} from '@torit/domain';
import {ApprovalRequiredError} from '../../../src/session/approvalPrompt';
import {NoCandidateError, type Action, type ActionContext} from './action';
import * as collectionActions from './collectionActions';
import * as correctionActions from './correctionActions';
import * as drawerActions from './drawerActions';
import * as saleActions from './saleActions';
import * as serviceActions from './serviceActions';
import * as shopActions from './shopActions';
import * as stockActions from './stockActions';

const ACTIONS = {
  ...collectionActions,
  ...correctionActions,
  ...drawerActions,
  ...saleActions,
  ...serviceActions,
  ...shopActions,
  ...stockActions,
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

const ACTION_WEIGHTS: Record<ActionName, number> = {
  createSale: 12,
  createEmiSale: 2,
  createDueSale: 4,
  createExchangeSale: 4,
  payOutCredit: 1,
  voidSale: 3,
  returnSale: 3,
  resolveSale: 4,
  correctPayment: 4,
  correctPayout: 4,
  addSaleCustomer: 1,
  changeSaleUnit: 3,
  createCollection: 5,
  correctCollection: 2,
  reverseCollection: 2,
  moveCash: 2,
  closeDay: 3,
  receiveUnits: 4,
  receiveBulk: 1,
  adjustBulk: 2,
  transferStock: 2,
  correctUnit: 2,
  writeOffUnit: 1,
  restockUnit: 2,
  createClaim: 2,
  createLineClaim: 1,
  createOutsideClaim: 1,
  replacePieces: 1,
  transitionClaim: 6,
  setRepairCharge: 1,
  sellRepair: 3,
  createTradeIn: 2,
  createProduct: 1,
  updateProduct: 2,
  importProducts: 1,
  createCustomer: 1,
  updateCustomer: 1,
  retryOperation: 3,
};

const WEIGHTED_ACTION_NAMES = Object.entries(ACTION_WEIGHTS).flatMap(([actionName, weight]) =>
  Array<ActionName>(weight).fill(actionName as ActionName),
);

/** Like a user's attempt, an action may find nothing to act on, be refused, or find no approver. */
const EXPECTED_ERROR_TYPES = [NoCandidateError, OperationRejectedError, ApprovalRequiredError];

export async function performRandomAction(context: ActionContext): Promise<void> {
  const actionName = context.random.pickItem(WEIGHTED_ACTION_NAMES);
  try {
    await ACTIONS[actionName](context);
    context.events.push(`action: ${actionName}`);
  } catch (error) {
    if (!EXPECTED_ERROR_TYPES.some(errorType => error instanceof errorType)) {
      throw error;
    }
    context.events.push('action not possible on the device');
  }
}
