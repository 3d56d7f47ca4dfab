import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, EmptyState, PagedList, Screen} from '../../components';
import {useListSyncIssuesInfiniteQuery} from '../../features/syncIssueApi';
import type {SyncIssue} from '../../services/syncIssue.service';
import {ConflictCard} from './components/ConflictCard';
import {FlagCard} from './components/FlagCard';
import {IssueSectionHeader} from './components/IssueSectionHeader';
import {NegativeStockCard} from './components/NegativeStockCard';
import {RejectionCard} from './components/RejectionCard';

function IssueCard({issue}: {issue: SyncIssue}): ReactNode {
  switch (issue.issueType) {
    case 'conflict':
      return <ConflictCard conflict={issue} />;
    case 'rejection':
      return <RejectionCard rejection={issue} />;
    case 'flag':
      return <FlagCard review={issue} />;
    case 'negativeStock':
      return <NegativeStockCard negativeStock={issue} />;
  }
}

export function SyncIssuesScreen(): ReactNode {
  const {t} = useTranslation();
  const query = useListSyncIssuesInfiniteQuery();
  return (
    <Screen title={t('sync.issues')} isScrollable={false}>
      <PagedList
        query={query}
        getKey={issue => issue.id}
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('sync.noIssues')}
            message={t('sync.noIssuesHint')}
          />
        }
        renderItem={(issue, previousIssue) => (
          <Column gap="sm">
            {issue.issueType !== previousIssue?.issueType && (
              <IssueSectionHeader issueType={issue.issueType} />
            )}
            <IssueCard issue={issue} />
          </Column>
        )}
      />
    </Screen>
  );
}
