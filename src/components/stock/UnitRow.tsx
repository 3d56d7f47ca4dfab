import type {Product, StockUnit} from '@torit/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getCategoryIcon, ListRow} from '..';
import {useFormatters} from '../../hooks/useFormatters';

/** `unit` and `product` are null until the pull delivers them. */
interface UnitRowProps extends PropsWithChildren {
  unit: StockUnit | null;
  product: Product | null;
  onPress?(): void;
}

/** Identifies a unit by its product and serial. */
export function UnitRow({unit, product, onPress, children}: UnitRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  return (
    <ListRow
      icon={getCategoryIcon(product?.category ?? 'other')}
      title={product ? formatModelName(product) : t('common.loading')}
      subtitle={unit?.serial}
      onPress={onPress}>
      {children}
    </ListRow>
  );
}
