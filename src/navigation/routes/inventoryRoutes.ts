import type {ScreenDefinitions} from '../screenDefinitions';

export type InventoryParamList = {
  ProductDetail: {productId: string};
  /** Edits `productId`, or adds a product. */
  ProductForm: {productId?: string; initialName?: string; initialBarcode?: string} | undefined;
  ReceiveStock: {productId: string} | undefined;
  UnitDetail: {stockUnitId: string};
  Catalog: undefined;
};

export const INVENTORY_SCREENS: Partial<ScreenDefinitions<InventoryParamList>> = {};
