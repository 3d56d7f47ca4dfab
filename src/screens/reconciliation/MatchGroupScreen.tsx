import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Notice, QueryScreen, Screen} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import type {RootScreenProps} from '../../navigation/types';
import {CardList} from './components/CardList';
import {EntryCard} from './components/EntryCard';
import {useReconciliation} from './useReconciliation';

export function MatchGroupScreen({navigation, route}: RootScreenProps<'MatchGroup'>): ReactNode {
  const {scope, group} = route.params;
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const query = useReconciliation(scope);
  const title = t(`reconciliation.groups.${group}`);
  const subtitle = `${t(`labels.paymentMethod.${scope.provider}`)} · ${formatMonth(scope.month)}`;

  return (
    <QueryScreen query={query} title={title}>
      {({groups}) => (
        <Screen title={title} subtitle={subtitle} isScrollable={false}>
          {groups[group].length > 0 ? (
            <CardList
              items={groups[group]}
              header={<Notice tone="accent" message={t(`reconciliation.groupHints.${group}`)} />}
              renderItem={entry => <EntryCard entry={entry} />}
            />
          ) : (
            <EmptyState
              icon="file-tray-outline"
              title={t('reconciliation.emptyGroup')}
              action={{label: t('common.back'), onPress: navigation.goBack}}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
