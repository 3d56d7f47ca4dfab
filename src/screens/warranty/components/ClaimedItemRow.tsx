import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getCategoryIcon, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {getClaimedItem, type ClaimSummary} from '../../../services/rmaClaim.service';

interface ClaimedItemRowProps extends PropsWithChildren {
  summary: ClaimSummary;
  onPress?(): void;
}

/** Identifies a claim's unit, bulk goods, service or outside device. */
export function ClaimedItemRow({summary, onPress, children}: ClaimedItemRowProps): ReactNode {
  const {claim, line, product} = summary;
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const item = getClaimedItem(summary);
  const isBulk = line !== null && !line.isService;
  return (
    <ListRow
      icon={product ? getCategoryIcon(product.category) : 'construct-outline'}
      title={formatModelName(item) || t('common.loading')}
      subtitle={isBulk ? t('common.pieceCount', {count: claim.pieceCount}) : item.serial}
      onPress={onPress}>
      {children}
    </ListRow>
  );
}
