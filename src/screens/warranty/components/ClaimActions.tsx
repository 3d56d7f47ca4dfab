import {NEXT_CLAIM_STATUSES, type ClaimStatus, type RmaClaim, type StockUnit} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ConfirmSheet, ErrorNotice, Row} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {ReplacementSheet} from './ReplacementSheet';

type NextStatus = Exclude<ClaimStatus, 'received' | 'refunded'>;

interface ClaimActionsProps {
  claim: RmaClaim;
  unit: StockUnit | null;
}

/** Offers the valid transitions. Each asks first, except `diagnosing`, which rules nothing out. */
export function ClaimActions({claim, unit}: ClaimActionsProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [statusToConfirm, setStatusToConfirm] = useState<Exclude<NextStatus, 'diagnosing'>>();
  const nextStatuses = NEXT_CLAIM_STATUSES[claim.status].filter(
    status => status !== 'received' && status !== 'refunded',
  );
  const defaultVariant = nextStatuses.length === 1 ? 'primary' : 'secondary';
  const closeSheet = (): void => setStatusToConfirm(undefined);

  const transition = useAsyncAction(
    async (status: NextStatus, replacementUnitId: string | null) => {
      await commitOperation({
        operationType: 'rma.transition',
        payload: {id: claim.id, status, replacementUnitId},
      }).unwrap();
      showToast(t('warranty.detail.statusSaved'));
    },
  );

  function requestTransition(status: NextStatus): void {
    if (status === 'diagnosing') {
      void transition.runAction(status, null);
    } else {
      setStatusToConfirm(status);
    }
  }

  return (
    <>
      {!statusToConfirm && <ErrorNotice error={transition.error} />}
      <Row gap="sm" isWrapping>
        {nextStatuses.map(status => (
          <View key={status} style={styles.cell}>
            <Button
              variant={status === 'rejected' ? 'secondaryDanger' : defaultVariant}
              label={t(`warranty.actions.${status}`)}
              onPress={() => requestTransition(status)}
            />
          </View>
        ))}
      </Row>
      {statusToConfirm === 'replaced' && unit && (
        <ReplacementSheet
          productId={unit.productId}
          isBusy={transition.isPending}
          error={transition.error}
          onConfirm={replacementUnitId => transition.runAction('replaced', replacementUnitId)}
          onClose={closeSheet}
        />
      )}
      {statusToConfirm && statusToConfirm !== 'replaced' && (
        <ConfirmSheet
          title={t(`warranty.confirmTitles.${statusToConfirm}`)}
          message={t('warranty.detail.irreversible')}
          confirmLabel={t('warranty.detail.confirm')}
          isDestructive={statusToConfirm === 'rejected'}
          isBusy={transition.isPending}
          onConfirm={() => transition.runAction(statusToConfirm, null)}
          onCancel={closeSheet}>
          <ErrorNotice error={transition.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two buttons per row; an odd last one takes the full width.
  cell: {flexGrow: 1, flexBasis: '40%'},
});
