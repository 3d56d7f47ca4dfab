import type {PhoneVerificationMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';

export function VerificationBadge({method}: {method: PhoneVerificationMethod}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge
      icon="checkmark-circle-outline"
      tone={method === 'otp' ? 'success' : 'warning'}
      label={t(`tradeIn.verification.${method}`)}
    />
  );
}
