import {zodResolver} from '@hookform/resolvers/zod';
import {parseMoney} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DetailRow,
  DiscardGuard,
  FormTextField,
  Notice,
  QueryScreen,
  Screen,
  SubmitButton,
  SwitchRow,
} from '../../components';
import {useCloseDayMutation, useGetOpenDrawerQuery} from '../../features/drawerApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {formatCashDifference} from '../../i18n/formatCashDifference';
import {calculateExpectedCash} from '../../reports/drawer';
import type {OpenDrawer} from '../../services/drawer.service';
import {createCloseFormSchema, EMPTY_CLOSE_FORM} from './closeForm';
import {ExpectedCashCard} from './components/ExpectedCashCard';

interface CloseDayFormProps {
  drawer: OpenDrawer;
  onChangeRecount(isRecount: boolean): void;
}

function DifferenceNotice({differenceMinor}: {differenceMinor: number}): ReactNode {
  const {t} = useTranslation();
  const message = formatCashDifference(differenceMinor, t, useFormatters());
  return <Notice tone={differenceMinor === 0 ? 'success' : 'warning'} message={message} />;
}

function CloseDayForm({drawer, onChangeRecount}: CloseDayFormProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatTime} = useFormatters();
  const navigation = useRootNavigation();
  const [closeDay] = useCloseDayMutation();
  const {previousClose, latestClose, canRecount, isRecount} = drawer;
  const form = useForm({
    resolver: zodResolver(createCloseFormSchema(previousClose)),
    defaultValues: EMPTY_CLOSE_FORM,
  });
  const [enteredOpeningMinor, countedMinor, retainedMinor] = useWatch({
    control: form.control,
    name: ['openingMinor', 'countedMinor', 'retainedMinor'],
  }).map(parseMoney);
  const openingMinor = previousClose?.retainedMinor ?? enteredOpeningMinor;
  const closeAction = useAsyncAction(
    form.handleSubmit(async fields => {
      const documentId = await closeDay({...fields, isRecount}).unwrap();
      // The user may have left during the save.
      if (navigation.isFocused()) {
        navigation.replace('Slip', {documentType: 'dayCloseSlip', documentId});
      }
    }),
  );

  return (
    <Screen
      title={t('drawer.closeDay')}
      footer={
        <SubmitButton action={closeAction} variant="confirm" label={t('drawer.confirmClose')} />
      }>
      {latestClose && canRecount && (
        <Card isList>
          <SwitchRow
            label={t('drawer.recount', {time: formatTime(latestClose.createdAt)})}
            hint={t('drawer.recountHint')}
            value={isRecount}
            onChange={onChangeRecount}
          />
        </Card>
      )}
      {!previousClose && (
        <Card>
          <FormTextField
            form={form}
            name="openingMinor"
            nextName="countedMinor"
            inputType="money"
            label={t('drawer.opening')}
            hint={t('drawer.openingHint')}
          />
        </Card>
      )}
      <ExpectedCashCard activity={drawer} openingMinor={openingMinor} />
      <Card>
        <FormTextField
          form={form}
          name="countedMinor"
          nextName="retainedMinor"
          inputType="money"
          label={t('drawer.counted')}
        />
        {countedMinor !== null && openingMinor !== null && (
          <DifferenceNotice
            differenceMinor={countedMinor - calculateExpectedCash(openingMinor, drawer)}
          />
        )}
        <FormTextField
          form={form}
          name="retainedMinor"
          nextName="note"
          inputType="money"
          label={t('drawer.retained')}
          hint={t('drawer.retainedHint')}
        />
        {countedMinor !== null && retainedMinor !== null && retainedMinor <= countedMinor && (
          <DetailRow
            label={t('drawer.withdrawn')}
            value={formatMoney(countedMinor - retainedMinor)}
          />
        )}
        <FormTextField
          form={form}
          name="note"
          isOptional
          autoCapitalize="sentences"
          label={t('drawer.note')}
        />
      </Card>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !closeAction.isPending} />
    </Screen>
  );
}

export function CloseDayScreen(): ReactNode {
  const {t} = useTranslation();
  const [isRecount, setIsRecount] = useState(false);
  const drawerQuery = useGetOpenDrawerQuery({isRecount, date: useDhakaDate()});
  return (
    <QueryScreen query={drawerQuery} title={t('drawer.closeDay')}>
      {drawer => <CloseDayForm drawer={drawer} onChangeRecount={setIsRecount} />}
    </QueryScreen>
  );
}
