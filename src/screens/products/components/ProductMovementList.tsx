import type {StockMovement} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, EmptyState, ListCard, PagedList} from '../../../components';
import {useListStockMovementsInfiniteQuery} from '../../../features/inventoryApi';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ProductDetail} from '../../../services/product.service';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';
import {AdjustCountSheet} from './AdjustCountSheet';
import {ProductSummaryCard} from './ProductSummaryCard';

function MovementCard({movement}: {movement: StockMovement}): ReactNode {
  const {movementType, note, pieceDelta, totalCostMinor} = movement;
  const {t} = useTranslation();
  const {formatMoney, formatNumber} = useFormatters();
  const formatAuthorship = useAuthorshipFormatter();
  return (
    <ListCard
      title={t(`inventory.events.${movementType}`)}
      subtitle={formatAuthorship(movement)}
      trailing={
        <Column>
          <AppText isBold align="right" color={pieceDelta > 0 ? 'successText' : 'textPrimary'}>
            {pieceDelta > 0 ? `+${formatNumber(pieceDelta)}` : formatNumber(pieceDelta)}
          </AppText>
          {totalCostMinor !== null && (
            <AppText size="caption" color="textSecondary" align="right">
              {formatMoney(totalCostMinor)}
            </AppText>
          )}
        </Column>
      }>
      {note !== null && (
        <Column isFlexible>
          <AppText size="small">{note}</AppText>
        </Column>
      )}
    </ListCard>
  );
}

export function ProductMovementList({detail}: {detail: ProductDetail}): ReactNode {
  const {t} = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const query = useListStockMovementsInfiniteQuery(detail.product.id);
  return (
    <>
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            <ProductSummaryCard detail={detail} />
            <Button
              variant="secondary"
              icon="calculator-outline"
              label={t('inventory.adjust.title')}
              onPress={() => setIsAdjusting(true)}
            />
          </Column>
        }
        getKey={movement => movement.id}
        renderItem={movement => <MovementCard movement={movement} />}
        emptyState={<EmptyState icon="cube-outline" title={t('inventory.product.noMovements')} />}
      />
      {isAdjusting && <AdjustCountSheet detail={detail} onClose={() => setIsAdjusting(false)} />}
    </>
  );
}
