import {isWarrantyValid} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';

/** Says who pays for the repair of goods that are taken in today. */
export function CoverageNotice({warrantyUntil}: {warrantyUntil: string | null}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const currentDate = useDhakaDate();
  if (warrantyUntil === null) {
    return <Notice tone="warning" message={t('warranty.intake.soldWithoutWarranty')} />;
  }
  return isWarrantyValid(warrantyUntil, currentDate) ? (
    <Notice tone="success" message={t('warranty.underWarranty')} />
  ) : (
    <Notice
      tone="warning"
      message={t('warranty.intake.expired', {date: formatDate(warrantyUntil)})}
    />
  );
}
