import {NEXT_CLAIM_STATUSES, type ClaimStep} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorNotice, Row} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ClaimRecord} from '../../../services/rmaClaim.service';
import {useSaveClaimStep} from '../useSaveClaimStep';
import {ClaimStepSheet} from './ClaimStepSheet';

/** Offers the valid steps. Each asks first, except `diagnosing`, which rules nothing out. */
export function ClaimActions({record}: {record: ClaimRecord}): ReactNode {
  const {claim, product} = record;
  const {t} = useTranslation();
  const diagnosis = useAsyncAction(useSaveClaimStep(claim.id));
  const [stepToConfirm, setStepToConfirm] = useState<Exclude<ClaimStep, 'diagnosing'>>();
  // An outside device and a service have no stock to replace them from.
  const canReplace = product !== null && !product.isService;
  const steps = NEXT_CLAIM_STATUSES[claim.status].filter(step => step !== 'replaced' || canReplace);
  const defaultVariant = steps.length === 1 ? 'primary' : 'secondary';

  function requestStep(step: ClaimStep): void {
    if (step === 'diagnosing') {
      void diagnosis.runAction({status: step});
    } else {
      setStepToConfirm(step);
    }
  }

  return (
    <>
      <ErrorNotice error={diagnosis.error} />
      <Row gap="sm" isWrapping>
        {steps.map(step => (
          <View key={step} style={styles.cell}>
            <Button
              variant={step === 'rejected' ? 'secondaryDanger' : defaultVariant}
              label={t(`warranty.actions.${step}`)}
              onPress={() => requestStep(step)}
            />
          </View>
        ))}
      </Row>
      {stepToConfirm && (
        <ClaimStepSheet
          record={record}
          step={stepToConfirm}
          onClose={() => setStepToConfirm(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two buttons per row; an odd last one takes the full width.
  cell: {flexGrow: 1, flexBasis: '40%'},
});
