import {useTranslation} from 'react-i18next';
import type {UnitMatch} from '../services/codeLookup.service';
import {useFormatters} from './useFormatters';

/** Returns a function that says where a unit is, if it is not in stock in the device's branch. */
export function useUnitLocationFormatter(): (match: UnitMatch) => string {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return ({unit: {serial, status}, soldAt, branchName}) => {
    if (status === 'sold' && soldAt) {
      return t('sell.code.soldAt', {serial, date: formatDateTime(soldAt)});
    }
    return status === 'in_stock' && branchName
      ? t('sell.code.inBranch', {serial, branch: branchName})
      : t(`sell.code.status.${status}`, {serial});
  };
}
