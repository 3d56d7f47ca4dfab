import {zodResolver} from '@hookform/resolvers/zod';
import {noteSchema, sumBy, TENDER_METHODS, type SaleLine} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  ChipGroup,
  DetailRow,
  DiscardGuard,
  Field,
  FormTextField,
  Notice,
  QueryScreen,
  Screen,
  SubmitButton,
} from '../../components';
import {useGetSaleDetailQuery, useReturnSaleMutation} from '../../features/historyApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {SaleDetail} from '../../services/saleHistory.service';
import {ReturnLineCard} from './components/ReturnLineCard';
import {calculateRefund, getReturnableQty, listReceivedAmounts, type LineReturn} from './refunds';

const returnFormSchema = z.object({reason: noteSchema, refundMethod: z.enum(TENDER_METHODS)});

function ReturnForm({detail}: {detail: SaleDetail}): ReactNode {
  const {sale, emiPlan, heldUnits} = detail;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const [returnSale] = useReturnSaleMutation();
  const [returnsByLineId, setReturnsByLineId] = useState<Record<string, LineReturn>>({});
  const form = useForm({
    resolver: zodResolver(returnFormSchema),
    defaultValues: {reason: '', refundMethod: listReceivedAmounts(detail).at(0)?.method ?? 'cash'},
  });
  const {field: refundMethodField} = useController({control: form.control, name: 'refundMethod'});

  const [isFullReturnByDefault] = useState(
    emiPlan !== null || sumBy(detail.lines, getReturnableQty) === 1,
  );

  // Capped on every render, because a pulled return can lower what is returnable.
  function getLineReturn(line: SaleLine): LineReturn {
    const lineReturn = returnsByLineId[line.id] ?? {
      qty: isFullReturnByDefault ? line.qty : 0,
      isFaulty: false,
    };
    return {...lineReturn, qty: Math.min(lineReturn.qty, getReturnableQty(line))};
  }

  const returnableLines = detail.lines.filter(line => getReturnableQty(line) > 0);
  const returnedLines = returnableLines
    .map(line => ({saleLineId: line.id, ...getLineReturn(line)}))
    .filter(({qty}) => qty > 0);
  const refundMinor = calculateRefund({...detail, lines: returnableLines}, getLineReturn);
  const hasInput = form.formState.isDirty || Object.keys(returnsByLineId).length > 0;

  const returnAction = useAsyncAction(
    form.handleSubmit(async values => {
      const creditNoteId = await returnSale({
        ...values,
        saleId: sale.id,
        lines: returnedLines,
      }).unwrap();
      // After Back during the save, this would replace the screen below.
      if (navigation.isFocused()) {
        navigation.replace('CreditNote', {creditNoteId});
      }
    }),
  );

  return (
    <Screen
      title={t('history.return.title')}
      subtitle={sale.receiptNo ?? sale.provisionalNo}
      footer={
        <>
          <DetailRow
            isEmphasized
            label={t('history.return.refund')}
            value={formatMoney(refundMinor)}
          />
          <SubmitButton
            action={returnAction}
            label={t(
              returnedLines.length === 0 ? 'history.return.chooseItems' : 'history.return.confirm',
            )}
            isDisabled={returnedLines.length === 0}
          />
        </>
      }>
      {emiPlan && <Notice tone="accent" message={t('history.return.emiHint')} />}
      {!emiPlan && sale.discountMinor > 0 && (
        <Notice tone="accent" message={t('history.return.discountHint')} />
      )}
      {returnableLines.map(line => (
        <ReturnLineCard
          key={line.id}
          line={line}
          heldUnits={heldUnits}
          isQtyEditable={!emiPlan}
          value={getLineReturn(line)}
          onChange={lineReturn => setReturnsByLineId({...returnsByLineId, [line.id]: lineReturn})}
        />
      ))}
      <Field label={t('history.return.refundMethod')}>
        <ChipGroup
          label={t('history.return.refundMethod')}
          options={TENDER_METHODS.map(method => ({
            value: method,
            label: t(`labels.paymentMethod.${method}`),
          }))}
          value={refundMethodField.value}
          onChange={refundMethodField.onChange}
        />
      </Field>
      <FormTextField
        form={form}
        name="reason"
        label={t('history.reason')}
        autoCapitalize="sentences"
      />
      <DiscardGuard hasUnsavedInput={hasInput && !returnAction.isPending} />
    </Screen>
  );
}

export function SaleReturnScreen({route}: RootScreenProps<'SaleReturn'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetSaleDetailQuery(route.params.saleId);
  return (
    <QueryScreen query={query} title={t('history.return.title')}>
      {detail => <ReturnForm detail={detail} />}
    </QueryScreen>
  );
}
