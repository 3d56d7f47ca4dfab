import {rejectedOperations} from '../../../src/database/schema';
import {retryRejectedOperations} from '../../../src/services/rejectedOperation.service';
import {buildBulkProduct, buildCustomer, buildServiceProduct} from '../../fixtures';
import {pickCandidate, pickRow, type Action} from './action';

export const createProduct: Action = ({device, random}) => {
  const buildProduct = random.pickItem([buildBulkProduct, buildServiceProduct]);
  return device.commitOperation('product.create', buildProduct({id: random.generateId()}));
};

export const updateProduct: Action = async context => {
  const {device, random} = context;
  await device.commitOperation('product.update', {
    id: (await pickRow(context, 'products')).id,
    changes: random.pickItem([
      {priceMinor: random.generateInteger(1_00, 50_000_00)},
      {nameBn: `পণ্য ${random.generateInteger(1, 99)}`},
      {vatRatePct: random.pickItem([0, 7.5, 15])},
    ]),
  });
};

/** Few phone numbers, so that two devices often add the same one. */
export const createCustomer: Action = ({device, random}) =>
  device.commitOperation(
    'customer.create',
    buildCustomer({id: random.generateId(), phone: `0181234567${random.generateInteger(1, 2)}`}),
  );

export const updateCustomer: Action = async context => {
  await context.device.commitOperation('customer.update', {
    id: (await pickRow(context, 'customers')).id,
    changes: {name: `Customer ${context.random.generateInteger(1, 99)}`},
  });
};

export const retryOperation: Action = async context => {
  const {session} = context.device;
  const operations = await session.database.orm.select().from(rejectedOperations);
  const operation = pickCandidate(context, operations, ({queueIndex}) => String(queueIndex));
  await retryRejectedOperations(session, {operationId: operation.id});
};
