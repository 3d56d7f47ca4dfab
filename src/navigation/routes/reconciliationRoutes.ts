import type {MatchGroup} from '@torit/domain';
import {MatchGroupScreen} from '../../screens/reconciliation/MatchGroupScreen';
import {ReconciliationScreen} from '../../screens/reconciliation/ReconciliationScreen';
import type {ReconciliationScope} from '../../services/reconciliation.service';
import type {ScreenDefinitions} from '../screenDefinitions';

export type ReconciliationParamList = {
  /** `month` is the `yyyy-MM` month that is selected at first. */
  Reconciliation: {month: string};
  MatchGroup: {scope: ReconciliationScope; group: MatchGroup};
};

export const RECONCILIATION_SCREENS: ScreenDefinitions<ReconciliationParamList> = {
  Reconciliation: {component: ReconciliationScreen, allowedRoles: ['owner']},
  MatchGroup: {component: MatchGroupScreen, allowedRoles: ['owner']},
};
