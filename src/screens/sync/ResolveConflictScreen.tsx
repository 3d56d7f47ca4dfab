import {zodResolver} from '@hookform/resolvers/zod';
import {normalizeSerial, resolutionSchema} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormTextField,
  QueryScreen,
  Screen,
} from '../../components';
import {ReplacementUnitPicker} from '../../components/stock/ReplacementUnitPicker';
import {useGetSaleDetailQuery} from '../../features/historyApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {SaleDetail} from '../../services/saleHistory.service';
import {useResolveSale} from './useResolveSale';

const correctionsSchema = resolutionSchema.omit({saleId: true});

function ResolutionForm({detail}: {detail: SaleDetail}): ReactNode {
  // The form's arrays are indexed by these rows, so a pull must not change them.
  const [{sale, lines, payments}] = useState(detail);
  const conflictingLines = lines.filter(line => line.hasConflict);
  const conflictingPayments = payments.filter(payment => payment.hasConflict);
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {getErrorMessage} = useErrorMessages();
  const navigation = useRootNavigation();
  const resolveSale = useResolveSale(sale.id);
  const form = useForm({
    resolver: zodResolver(correctionsSchema),
    defaultValues: {
      unitReplacements: conflictingLines.map(line => ({saleLineId: line.id, stockUnitId: ''})),
      trxIdCorrections: conflictingPayments.map(({id, trxId}) => ({
        paymentId: id,
        trxId: trxId ?? '',
      })),
    },
  });
  const [unitReplacements, trxIdCorrections] = useWatch({
    control: form.control,
    name: ['unitReplacements', 'trxIdCorrections'],
  });
  const {error, isPending, runAction} = useAsyncAction(
    form.handleSubmit(async corrections => {
      await resolveSale(corrections);
      // After Back during the save, this would replace the screen below.
      if (navigation.isFocused()) {
        navigation.replace('SaleDetail', {saleId: sale.id});
      }
    }),
  );
  const duplicateTrxIdIndex = trxIdCorrections.findIndex(
    ({trxId}) => error?.code === 'duplicate_trx_id' && error.detail === normalizeSerial(trxId),
  );

  return (
    <Screen
      title={t('sync.conflict.formTitle')}
      subtitle={sale.provisionalNo}
      footer={
        <>
          {error?.code !== 'duplicate_trx_id' && <ErrorNotice error={error} />}
          <Button
            label={t('common.save')}
            isDisabled={unitReplacements.some(({stockUnitId}) => stockUnitId === '')}
            isBusy={isPending}
            onPress={runAction}
          />
        </>
      }>
      {conflictingPayments.map((payment, index) => (
        <FormTextField
          key={payment.id}
          form={form}
          name={`trxIdCorrections.${index}.trxId`}
          inputType="code"
          errorMessage={index === duplicateTrxIdIndex ? getErrorMessage(error) : undefined}
          label={t('sync.conflict.trxIdLabel', {
            method: t(`labels.paymentMethod.${payment.method}`),
          })}
          hint={t('sync.conflict.trxIdHint', {amount: formatMoney(payment.amountMinor)})}
        />
      ))}
      {conflictingLines.map((line, index) => (
        <ReplacementUnitPicker
          key={line.id}
          line={line}
          branchId={sale.branchId}
          excludedUnitIds={unitReplacements
            .filter(({saleLineId}) => saleLineId !== line.id)
            .map(({stockUnitId}) => stockUnitId)}
          selectedUnitId={unitReplacements[index].stockUnitId}
          onSelect={stockUnitId =>
            form.setValue(`unitReplacements.${index}.stockUnitId`, stockUnitId, {shouldDirty: true})
          }
        />
      ))}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isPending} />
    </Screen>
  );
}

export function ResolveConflictScreen({route}: RootScreenProps<'ResolveConflict'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetSaleDetailQuery(route.params.saleId);
  return (
    <QueryScreen query={query} title={t('sync.conflict.formTitle')}>
      {detail => <ResolutionForm detail={detail} />}
    </QueryScreen>
  );
}
