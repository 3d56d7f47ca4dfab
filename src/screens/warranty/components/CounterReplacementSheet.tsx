import {zodResolver} from '@hookform/resolvers/zod';
import {generateId} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, FormSheet, FormTextField, Notice} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ClaimableLine} from '../../../services/claimIntake.service';
import {faultFormSchema} from '../claimForms';
import {PieceCountField} from './PieceCountField';
import {ReplacePiecesButton} from './ReplacePiecesButton';

const formSchema = faultFormSchema.pick({fault: true});

interface CounterReplacementSheetProps {
  claimableLine: ClaimableLine;
  productId: string;
  onClose(): void;
}

/** Replaces bulk goods under warranty in one step, and opens the replacement slip. */
export function CounterReplacementSheet({
  claimableLine,
  productId,
  onClose,
}: CounterReplacementSheetProps): ReactNode {
  const {line, claimablePieceCount, replacedPieceCount} = claimableLine;
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const navigation = useRootNavigation();
  const {branch} = useShopProfile();
  const [commitOperation] = useCommitOperationMutation();
  const [pieceCount, setPieceCount] = useState(1);
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {fault: ''}});
  const formatPieces = (count: number): string => t('common.pieceCount', {count});
  const submission = useAsyncAction(
    form.handleSubmit(async ({fault}) => {
      const id = generateId();
      const subject = {saleId: line.saleId, saleLineId: line.id, pieceCount};
      await commitOperation({
        operationType: 'rma.replacePieces',
        payload: {...subject, id, branchId: branch.id, fault},
      }).unwrap();
      onClose();
      navigation.navigate('Slip', {documentType: 'replacementSlip', documentId: id});
    }),
  );
  return (
    <FormSheet
      title={t('warranty.pieces.replaceAtCounter')}
      subtitle={formatModelName(line)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ReplacePiecesButton productId={productId} pieceCount={pieceCount} action={submission} />
      }>
      {replacedPieceCount > 0 && (
        <Notice
          tone="warning"
          message={t('warranty.pieces.replacedBefore', {pieces: formatPieces(replacedPieceCount)})}
        />
      )}
      <PieceCountField value={pieceCount} maximum={claimablePieceCount} onChange={setPieceCount} />
      <FormTextField
        form={form}
        name="fault"
        autoCapitalize="sentences"
        label={t('warranty.fault')}
      />
      <AppText size="small" color="textSecondary">
        {t('warranty.pieces.replaceMessage', {pieces: formatPieces(pieceCount)})}
      </AppText>
    </FormSheet>
  );
}
