import {MatchGroupScreen} from '../../screens/reconciliation/MatchGroupScreen';
import {ReconciliationScreen} from '../../screens/reconciliation/ReconciliationScreen';
import type {ScreenDefinitions} from '../screenDefinitions';
import type {ReconciliationParamList} from '../types';

export const RECONCILIATION_SCREENS: ScreenDefinitions<ReconciliationParamList> = {
  Reconciliation: {component: ReconciliationScreen, allowedRoles: ['owner']},
  MatchGroup: {component: MatchGroupScreen, allowedRoles: ['owner']},
};
