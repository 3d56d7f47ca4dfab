import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, SubmitButton} from '../../../components';
import {useCountSyncIssuesQuery} from '../../../features/syncIssueApi';
import type {SyncIssue} from '../../../services/syncIssue.service';
import {SPACING} from '../../../theme';
import {useRetryAction} from '../useRetryAction';

function RetryAllButton(): ReactNode {
  const {t} = useTranslation();
  const {rejectedOperationCount = 0} = useCountSyncIssuesQuery().data ?? {};
  const retryAction = useRetryAction();
  return (
    rejectedOperationCount > 1 && (
      <SubmitButton action={retryAction} variant="secondary" label={t('sync.rejection.retryAll')} />
    )
  );
}

export function IssueSectionHeader({issueType}: Pick<SyncIssue, 'issueType'>): ReactNode {
  const {t} = useTranslation();
  return (
    <Column gap="xs" style={styles.header}>
      <AppText role="heading" size="heading" isBold>
        {t(`sync.${issueType}.title`)}
      </AppText>
      <AppText size="small" color="textSecondary">
        {t(`sync.${issueType}.hint`)}
      </AppText>
      {issueType === 'rejection' && <RetryAllButton />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.sm},
});
