import {
  addCalendarDays,
  getDhakaDate,
  getDhakaDayStart,
  type Branch,
  type Customer,
  type Operation,
  type Product,
  type Role,
} from '@torit/domain';
import {millisecondsInHour} from 'date-fns/constants';
import type {RandomGenerator} from '../fixtures';

export type DeviceName = 'mirpurCounter' | 'uttaraCounter' | 'ownerPhone';

export type PlannedOperation = Operation & {
  deviceName: DeviceName;
  authorRole: Role;
  createdAt: Date;
};

export type PlannedSale = Extract<PlannedOperation, {operationType: 'sale.create'}>;

export interface DemoProduct {
  product: Product;
  /** The units or pieces of the latest delivery to Mirpur, which no sale takes. */
  stockCount: number;
  /** How often a random sale picks the product, relative to the others. */
  salesWeight: number;
}

export interface PlanContext {
  businessId: string;
  currentTime: Date;
  random: RandomGenerator;
  branchesByDevice: Record<DeviceName, Branch>;
  products: DemoProduct[];
  customers: Customer[];
}

/** Returns `hour` o'clock in Dhaka, `daysAgo` days before the current Dhaka date. */
export function getShopTime({currentTime}: PlanContext, daysAgo: number, hour: number): Date {
  const dayStart = getDhakaDayStart(addCalendarDays(getDhakaDate(currentTime), -daysAgo));
  return new Date(dayStart.getTime() + hour * millisecondsInHour);
}

export function planAtMirpur(
  authorRole: Role,
  createdAt: Date,
  operation: Operation,
): PlannedOperation {
  return {...operation, deviceName: 'mirpurCounter', authorRole, createdAt};
}
