import {createDraftProduct, generateId, type Product, type TradeIn} from '@torit/domain';
import {listPhotoIds, type OperationWithPhotos} from '../../services/photo.service';
import type {IntakeValues} from './intakeSchemas';

/** Returns null for a model that the shop already has. A new one takes this unit's prices. */
function buildNewProduct({device, price}: IntakeValues): Product | null {
  if (device.modelSource === 'existing') {
    return null;
  }
  return {
    ...createDraftProduct(generateId(), {initialName: device.modelName}),
    category: device.category,
    serialized: true,
    priceMinor: price.resalePriceMinor,
    costMinor: price.priceMinor,
    vatRatePct: device.vatRatePct,
    warrantyMonths: price.resaleWarrantyMonths,
  };
}

export function buildTradeInOperation(
  ids: Pick<TradeIn, 'id' | 'branchId'>,
  values: IntakeValues,
): OperationWithPhotos {
  const {device, condition, price} = values;
  const {nidPhotos, sellerName, sellerNid, sellerPhone, phoneVerified} = values.seller;
  const newProduct = buildNewProduct(values);
  return {
    operation: {
      operationType: 'tradeIn.create',
      payload: {
        ...ids,
        ...price,
        sellerName,
        sellerNid,
        sellerPhone,
        phoneVerified,
        newProduct,
        productId: newProduct?.id ?? device.productId,
        serial: device.serial,
        secondarySerial: device.secondarySerial,
        grade: condition.grade,
        photoIds: listPhotoIds(condition.photos),
        nidPhotoId: nidPhotos[0].id,
      },
    },
    photosByType: {trade_in: condition.photos, nid: nidPhotos},
  };
}
