import {hasRole, isVatRegistered, type Role} from '@torit/domain';
import {createContext} from 'react';
import type {ShopProfile} from '../services/shop.service';
import {useRequiredContext} from './useRequiredContext';

export const ShopProfileContext = createContext<ShopProfile | null>(null);

export function useShopProfile(): ShopProfile {
  return useRequiredContext(ShopProfileContext, 'ShopProfileContext');
}

/** Returns whether the signed-in staff member holds any of `roles`. */
export function useHasRole(...roles: Role[]): boolean {
  const {staff} = useShopProfile();
  return roles.some(role => hasRole(staff.roles, role));
}

export function useIsVatRegistered(): boolean {
  return isVatRegistered(useShopProfile().business);
}
