import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Sheet} from '../../../components';
import {ReminderChip} from '../../../components/ReminderChip';
import {useListUnpaidRepairsQuery} from '../../../features/warrantyApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRepairCheckout} from '../useRepairCheckout';
import {ClaimCard} from './ClaimCard';

/** Lists the repair charges that the cashier has yet to take. It renders nothing without one. */
export function UnpaidRepairsChip(): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {data: repairs = []} = useListUnpaidRepairsQuery(undefined, {skip: !useIsFocused()});
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const {addToCart, errorMessage} = useRepairCheckout(closeSheet);
  return (
    <>
      {repairs.length > 0 && (
        <ReminderChip
          icon="construct"
          label={t('warranty.unpaid.chip', {repairCount: repairs.length})}
          shortLabel={formatNumber(repairs.length)}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          title={t('warranty.unpaid.title')}
          subtitle={t(repairs.length > 0 ? 'warranty.unpaid.hint' : 'warranty.unpaid.empty')}
          footer={errorMessage && <Notice tone="error" message={errorMessage} />}
          onClose={closeSheet}>
          {repairs.map(summary => (
            <ClaimCard
              key={summary.claim.id}
              summary={summary}
              onPress={() => addToCart(summary)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
