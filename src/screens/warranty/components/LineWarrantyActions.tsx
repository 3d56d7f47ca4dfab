import {isWarrantyValid, type SaleLine} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useListClaimableLinesQuery} from '../../../features/warrantyApi';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {CounterReplacementSheet} from './CounterReplacementSheet';

/** The claim and the one-step replacement that the staff member can start from a sale line. */
export function LineWarrantyActions({line}: {line: SaleLine}): ReactNode {
  const {id: saleLineId, saleId, productId} = line;
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const canOpenClaim = useHasRole('service_desk');
  const isCashier = useHasRole('cashier');
  const isUnderWarranty = isWarrantyValid(line.warrantyUntil, useDhakaDate());
  const {data: claimableLines} = useListClaimableLinesQuery(saleId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const claimableLine = claimableLines?.find(candidate => candidate.line.id === saleLineId);
  const canReplace = isCashier && isUnderWarranty && line.stockUnitId === null && !line.isService;
  if (!claimableLine || !(canOpenClaim || canReplace)) {
    return null;
  }
  return (
    <Row isWrapping>
      {canReplace && (
        <Button
          variant="text"
          icon="swap-horizontal-outline"
          label={t('warranty.actions.replaced')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {canOpenClaim && (
        <Button
          variant="text"
          icon="construct-outline"
          label={t('warranty.newClaim')}
          onPress={() => navigation.navigate('ClaimIntake', {saleId, saleLineId})}
        />
      )}
      {isSheetOpen && productId !== null && (
        <CounterReplacementSheet
          claimableLine={claimableLine}
          productId={productId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
