import type {StatementSummary} from '@torit/domain';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Notice, QueryView} from '../../../components';
import type {ReconciliationScope} from '../../../services/reconciliation.service';
import {useReconciliation} from '../useReconciliation';
import {CardList} from './CardList';
import {DeleteStatementSheet} from './DeleteStatementSheet';
import {GroupsCard} from './GroupsCard';
import {StatementCard} from './StatementCard';

/** Reconciles `scope`, and shows its four groups above the provider's statements. */
export function MonthResult({scope}: {scope: ReconciliationScope}): ReactNode {
  const {t} = useTranslation();
  const [statementToDelete, setStatementToDelete] = useState<StatementSummary | null>(null);
  const query = useReconciliation(scope);
  const {refetch: reconcileMonth} = query;
  const provider = t(`labels.paymentMethod.${scope.provider}`);

  useEffect(() => {
    reconcileMonth();
  }, [reconcileMonth]);

  const header = (
    <QueryView query={query}>
      {({groups, statements, hasMonthStatement}) => (
        <Column gap="md">
          {!hasMonthStatement && (
            <Notice tone="accent" message={t('reconciliation.noStatement', {provider})} />
          )}
          <GroupsCard scope={scope} groups={groups} />
          {statements.length > 0 && (
            <AppText role="heading" size="small" isBold color="textSecondary">
              {t('reconciliation.statements')}
            </AppText>
          )}
        </Column>
      )}
    </QueryView>
  );

  return (
    <>
      <CardList
        items={query.data?.statements ?? []}
        header={header}
        renderItem={statement => (
          <StatementCard statement={statement} onDelete={() => setStatementToDelete(statement)} />
        )}
      />
      {statementToDelete && (
        <DeleteStatementSheet
          statement={statementToDelete}
          onDeleted={reconcileMonth}
          onClose={() => setStatementToDelete(null)}
        />
      )}
    </>
  );
}
