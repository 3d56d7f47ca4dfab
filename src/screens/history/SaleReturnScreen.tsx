import {zodResolver} from '@hookform/resolvers/zod';
import {
  calculateDueBalance,
  calculateRefundDue,
  calculateReturnValue,
  getReturnableQty,
  getSaleNumber,
  isReturnBlockedByConflict,
  noteSchema,
  sumBy,
  type SaleLine,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  AppText,
  DetailRow,
  DiscardGuard,
  EmptyState,
  FormTextField,
  Notice,
  QueryScreen,
  Screen,
  SubmitButton,
} from '../../components';
import {useHasRole} from '../../context/ShopProfileContext';
import {useGetSaleDetailQuery, useReturnSaleMutation} from '../../features/historyApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useStartExchange} from '../../hooks/useStartExchange';
import {joinDetails} from '../../i18n/joinDetails';
import type {RootScreenProps} from '../../navigation/types';
import type {SaleDetail} from '../../services/saleHistory.service';
import {RefundFields} from './components/RefundFields';
import {ReturnLineCard, type LineReturn} from './components/ReturnLineCard';
import {resolveRefundInput, type RefundInput} from './refundInput';

const returnFormSchema = z.object({reason: noteSchema});

function ReturnForm({detail}: {detail: SaleDetail}): ReactNode {
  const {sale, emiPlan, heldUnits} = detail;
  const isEmi = emiPlan?.planType === 'emi';
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const startExchange = useStartExchange();
  const [returnSale] = useReturnSaleMutation();
  const [returnsByLineId, setReturnsByLineId] = useState<Record<string, LineReturn>>({});
  const form = useForm({
    resolver: zodResolver(returnFormSchema),
    defaultValues: {reason: ''},
  });
  const [refundInput, setRefundInput] = useState<RefundInput>({});

  const [isFullReturnByDefault] = useState(isEmi || sumBy(detail.lines, getReturnableQty) === 1);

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
  const quantities = returnableLines.map(saleLine => ({
    saleLine,
    qty: getLineReturn(saleLine).qty,
  }));
  const refundMinor = calculateRefundDue(detail.ledger, quantities);
  const dueBalanceMinor = calculateDueBalance(detail.ledger);
  const dueReductionMinor = Math.min(dueBalanceMinor, calculateReturnValue(quantities));
  const isCoveredByDue = dueBalanceMinor > 0 && refundMinor === 0;
  const refundSelection = resolveRefundInput(
    isCoveredByDue ? {} : refundInput,
    detail.ledger,
    refundMinor,
  );
  const {refunds, invalidMethods, differenceMinor} = refundSelection;
  const isExchange = refunds.some(({method}) => method === 'credit');
  const hasInput =
    form.formState.isDirty ||
    Object.keys(returnsByLineId).length > 0 ||
    refundInput.mode !== undefined;

  const returnAction = useAsyncAction(
    form.handleSubmit(async values => {
      const creditNoteId = await returnSale({
        ...values,
        saleId: sale.id,
        lines: returnedLines,
        refunds,
      }).unwrap();
      if (isExchange) {
        await startExchange(creditNoteId);
      }
      // After Back during the save, this would replace the screen below.
      if (navigation.isFocused()) {
        navigation.replace('CreditNote', {creditNoteId});
      }
    }),
  );

  return (
    <Screen
      title={t('history.return.title')}
      subtitle={getSaleNumber(sale)}
      footer={
        <>
          {dueReductionMinor > 0 && (
            <>
              <DetailRow
                label={t('history.return.dueReduction')}
                value={formatMoney(dueReductionMinor)}
              />
              <DetailRow
                label={t('history.return.dueLeft')}
                value={formatMoney(dueBalanceMinor - dueReductionMinor)}
              />
            </>
          )}
          <DetailRow
            isEmphasized
            label={t(isExchange ? 'labels.paymentMethod.credit' : 'history.return.refund')}
            value={formatMoney(refundMinor)}
          />
          {!isExchange && differenceMinor === 0 && refunds.length > 0 && (
            <AppText size="small" color="textSecondary" align="right">
              {joinDetails(
                ...refunds.map(
                  ({method, amountMinor}) =>
                    `${t(`labels.paymentMethod.${method}`)} ${formatMoney(amountMinor)}`,
                ),
              )}
            </AppText>
          )}
          {differenceMinor !== 0 && (
            <Notice
              tone="error"
              message={t(
                differenceMinor < 0 ? 'history.return.splitShort' : 'history.return.splitOver',
                {amount: formatMoney(Math.abs(differenceMinor))},
              )}
            />
          )}
          <SubmitButton
            action={returnAction}
            label={t(
              returnedLines.length === 0 ? 'history.return.chooseItems' : 'history.return.confirm',
            )}
            isDisabled={
              returnedLines.length === 0 || differenceMinor !== 0 || invalidMethods.length > 0
            }
          />
        </>
      }>
      {isEmi && <Notice tone="accent" message={t('history.return.emiHint')} />}
      {!isEmi && sale.discountMinor > 0 && (
        <Notice tone="accent" message={t('history.return.discountHint')} />
      )}
      {returnableLines.map(line => (
        <ReturnLineCard
          key={line.id}
          line={line}
          heldUnits={heldUnits}
          openClaims={detail.openClaims}
          isQtyEditable={!isEmi}
          value={getLineReturn(line)}
          onChange={lineReturn => setReturnsByLineId({...returnsByLineId, [line.id]: lineReturn})}
        />
      ))}
      <FormTextField
        form={form}
        name="reason"
        label={t('history.reason')}
        autoCapitalize="sentences"
      />
      {!isCoveredByDue && (
        <RefundFields input={refundInput} selection={refundSelection} onChange={setRefundInput} />
      )}
      <DiscardGuard hasUnsavedInput={hasInput && !returnAction.isPending} />
    </Screen>
  );
}

function ConflictNotice(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useHasRole('owner');
  const reviewAction = {label: t('sync.issues'), onPress: () => navigation.popTo('SyncIssues')};
  return (
    <Screen title={t('history.return.title')}>
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t('history.return.conflictTitle')}
        message={t('history.return.conflictHint')}
        action={isOwner ? reviewAction : undefined}
      />
    </Screen>
  );
}

export function SaleReturnScreen({route}: RootScreenProps<'SaleReturn'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetSaleDetailQuery(route.params.saleId);
  return (
    <QueryScreen query={query} title={t('history.return.title')}>
      {detail =>
        isReturnBlockedByConflict(detail.sale, detail.lines) ? (
          <ConflictNotice />
        ) : (
          <ReturnForm detail={detail} />
        )
      }
    </QueryScreen>
  );
}
