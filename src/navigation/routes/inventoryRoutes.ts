import {CatalogAdoptScreen} from '../../screens/catalog/CatalogAdoptScreen';
import {CatalogScreen} from '../../screens/catalog/CatalogScreen';
import {ReceiveStockScreen} from '../../screens/inventory/ReceiveStockScreen';
import {StockTransfersScreen} from '../../screens/inventory/StockTransfersScreen';
import {TransferStockScreen} from '../../screens/inventory/TransferStockScreen';
import {UnitDetailScreen} from '../../screens/inventory/UnitDetailScreen';
import {UnitFormScreen} from '../../screens/inventory/UnitFormScreen';
import {ProductImportScreen} from '../../screens/productImport/ProductImportScreen';
import {ProductDetailScreen} from '../../screens/products/ProductDetailScreen';
import {ProductFormScreen} from '../../screens/products/ProductFormScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {InventoryParamList} from '../types';

export const INVENTORY_SCREENS: ScreenDefinitions<InventoryParamList> = {
  ProductDetail: {component: ProductDetailScreen, allowedRoles: ['stock_clerk']},
  ProductForm: {component: ProductFormScreen, allowedRoles: ['stock_clerk']},
  ProductImport: {component: ProductImportScreen, allowedRoles: ['stock_clerk']},
  ReceiveStock: {component: ReceiveStockScreen, allowedRoles: ['stock_clerk']},
  UnitDetail: {component: UnitDetailScreen, allowedRoles: ['stock_clerk', 'service_desk']},
  UnitForm: {component: UnitFormScreen, allowedRoles: ['stock_clerk']},
  StockTransfers: {component: StockTransfersScreen, allowedRoles: ['stock_clerk']},
  TransferStock: {component: TransferStockScreen, allowedRoles: ['stock_clerk']},
  Catalog: {component: CatalogScreen, allowedRoles: ['stock_clerk']},
  CatalogAdopt: {component: CatalogAdoptScreen, allowedRoles: ['stock_clerk']},
};
