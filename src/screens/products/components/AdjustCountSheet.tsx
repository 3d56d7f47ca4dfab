import {zodResolver} from '@hookform/resolvers/zod';
import {createNumberInputSchema, noteSchema, pieceCountSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormSheet, FormTextField, SubmitButton} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useShowToast} from '../../../context/ToastContext';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ProductDetail} from '../../../services/product.service';

const adjustmentSchema = z.object({
  countedPieceCount: createNumberInputSchema(pieceCountSchema),
  reason: noteSchema,
});

interface AdjustCountSheetProps {
  detail: ProductDetail;
  onClose(): void;
}

export function AdjustCountSheet({detail, onClose}: AdjustCountSheetProps): ReactNode {
  const {t} = useTranslation();
  const {branch} = useShopProfile();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const storedPieceCount = detail.stockCountsByBranchId[branch.id] ?? 0;
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: {countedPieceCount: '', reason: ''},
  });
  const saveAction = useAsyncAction(
    form.handleSubmit(async ({countedPieceCount, reason}) => {
      // A count that matches is saved too, because this device may lack earlier sales.
      await commitOperation({
        operationType: 'stock.adjustBulk',
        payload: {productId: detail.product.id, branchId: branch.id, countedPieceCount, reason},
      }).unwrap();
      const isUnchanged = countedPieceCount === storedPieceCount;
      showToast(t(isUnchanged ? 'inventory.adjust.unchanged' : 'common.saved'));
      onClose();
    }),
  );

  return (
    <FormSheet
      title={t('inventory.adjust.title')}
      subtitle={t('inventory.adjust.storedCount', {
        branchName: branch.name,
        quantity: t('common.pieceCount', {count: storedPieceCount}),
      })}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton action={saveAction} label={t('common.save')} />}>
      <FormTextField
        form={form}
        name="countedPieceCount"
        nextName="reason"
        inputType="integer"
        label={t('inventory.adjust.countedPieces')}
      />
      <FormTextField
        form={form}
        name="reason"
        autoCapitalize="sentences"
        label={t('inventory.reason')}
        hint={t('inventory.adjust.reasonHint')}
      />
    </FormSheet>
  );
}
