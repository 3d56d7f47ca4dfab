import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField} from '../../../components';
import {FormPhotoField} from '../../../components/photos';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {StepForm} from '../intakeSchemas';
import {SellerPhoneCard} from './SellerPhoneCard';
import {StepFrame} from './StepFrame';

interface SellerStepProps {
  form: StepForm<'seller'>;
  tradeInId: string;
  onComplete(): void;
}

export function SellerStep({form, tradeInId, onComplete}: SellerStepProps): ReactNode {
  const {t} = useTranslation();
  const submission = useAsyncAction(form.handleSubmit(onComplete));
  return (
    <StepFrame stepName="seller" form={form} submission={submission}>
      <Card>
        <FormTextField
          form={form}
          name="sellerName"
          nextName="sellerNid"
          label={t('tradeIn.seller.name')}
        />
        <FormTextField
          form={form}
          name="sellerNid"
          inputType="digits"
          label={t('tradeIn.seller.nid')}
        />
        <FormPhotoField
          form={form}
          name="nidPhotos"
          maxCount={1}
          label={t('tradeIn.seller.nidPhoto')}
          hint={t('tradeIn.seller.nidHint')}
        />
      </Card>
      <SellerPhoneCard form={form} tradeInId={tradeInId} />
    </StepFrame>
  );
}
