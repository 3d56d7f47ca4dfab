import {usePreventRemove} from '@react-navigation/native';
import {generateId} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, DiscardGuard} from '../../components';
import {useHasRole, useShopProfile} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationWithPhotosMutation} from '../../features/photoApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useResalePriceConfirmation} from '../../hooks/useResalePriceConfirmation';
import {useStartExchange} from '../../hooks/useStartExchange';
import type {RootScreenProps} from '../../navigation/types';
import {buildTradeInOperation} from './buildTradeInOperation';
import {ConditionStep} from './components/ConditionStep';
import {DeviceStep} from './components/DeviceStep';
import {PriceStep} from './components/PriceStep';
import {SellerStep} from './components/SellerStep';
import {intakeSchema, STEP_NAMES, type StepName} from './intakeSchemas';
import {useIntakeForms} from './useIntakeForms';

export function TradeInIntakeScreen({navigation}: RootScreenProps<'TradeInIntake'>): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const isCashier = useHasRole('cashier');
  const startExchange = useStartExchange();
  const [commitOperationWithPhotos] = useCommitOperationWithPhotosMutation();
  const [priceConfirmation, confirmPrice] = useResalePriceConfirmation();
  // Fixed from the start, because the server ties an SMS verification to this id.
  const [tradeInId] = useState(generateId);
  const [stepName, setStepName] = useState<StepName>('device');
  const forms = useIntakeForms();
  // `map` reads every form's `isDirty`, which is what subscribes this component to it.
  const isDirty = STEP_NAMES.map(name => forms[name].formState.isDirty).includes(true);

  const submission = useAsyncAction(
    forms.price.handleSubmit(async ({priceMinor, resalePriceMinor}) => {
      if (!(await confirmPrice({resalePriceMinor, costMinor: priceMinor}))) {
        return;
      }
      const values = intakeSchema.parse({
        device: forms.device.getValues(),
        condition: forms.condition.getValues(),
        seller: forms.seller.getValues(),
        price: forms.price.getValues(),
      });
      await commitOperationWithPhotos(
        buildTradeInOperation({id: tradeInId, branchId: branch.id}, values),
      ).unwrap();
      showToast(t('tradeIn.intake.saved'));
      const isExchange = isCashier && values.price.payoutMethod === 'credit';
      if (isExchange) {
        await startExchange(tradeInId);
      }
      if (!navigation.isFocused()) {
        return;
      }
      if (isExchange) {
        navigation.popTo('Tabs', {screen: 'Sell'});
      } else {
        navigation.replace('TradeInDetail', {tradeInId});
      }
    }),
  );

  // The header's arrow, Android's back button and the iOS swipe all go back one step.
  const stepIndex = STEP_NAMES.indexOf(stepName);
  usePreventRemove(stepIndex > 0 && !submission.isPending, () =>
    setStepName(STEP_NAMES[stepIndex - 1]),
  );

  switch (stepName) {
    case 'device':
      return (
        <>
          <DeviceStep form={forms.device} onComplete={() => setStepName('condition')} />
          <DiscardGuard hasUnsavedInput={isDirty} />
        </>
      );
    case 'condition':
      return <ConditionStep form={forms.condition} onComplete={() => setStepName('seller')} />;
    case 'seller':
      return (
        <SellerStep
          form={forms.seller}
          tradeInId={tradeInId}
          onComplete={() => setStepName('price')}
        />
      );
    case 'price':
      return (
        <>
          <PriceStep form={forms.price} submission={submission} />
          {priceConfirmation && <ConfirmSheet {...priceConfirmation} />}
        </>
      );
  }
}
