import {MATCH_GROUPS, type MatchGroup} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, type IconName} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  sumEntries,
  type Reconciliation,
  type ReconciliationScope,
} from '../../../services/reconciliation.service';
import type {Tone} from '../../../theme';
import {AmountComparison} from './AmountComparison';

const GROUP_ICONS: Record<MatchGroup, {icon: IconName; tone: Tone}> = {
  matched: {icon: 'checkmark-circle-outline', tone: 'success'},
  amountDiffers: {icon: 'swap-horizontal-outline', tone: 'warning'},
  onlyRecorded: {icon: 'phone-portrait-outline', tone: 'error'},
  onlyInStatement: {icon: 'document-text-outline', tone: 'accent'},
};

interface GroupsCardProps {
  scope: ReconciliationScope;
  groups: Reconciliation['groups'];
}

export function GroupsCard({scope, groups}: GroupsCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();

  function renderGroup(group: MatchGroup): ReactNode {
    const count = groups[group].length;
    const totals = sumEntries(groups[group]);
    const totalMinor = group === 'onlyInStatement' ? totals.statementMinor : totals.recordedMinor;
    const countText = t('reconciliation.transactionCount', {count});
    const hasTwoTotals = group === 'amountDiffers' && count > 0;
    return (
      <ListRow
        key={group}
        icon={GROUP_ICONS[group].icon}
        iconTone={count > 0 ? GROUP_ICONS[group].tone : 'neutral'}
        title={t(`reconciliation.groups.${group}`)}
        subtitle={hasTwoTotals ? countText : `${countText} · ${formatMoney(totalMinor)}`}
        onPress={() => navigation.navigate('MatchGroup', {scope, group})}>
        {hasTwoTotals && <AmountComparison {...totals} />}
      </ListRow>
    );
  }

  return <Card isList>{MATCH_GROUPS.map(renderGroup)}</Card>;
}
