import type {IssueItem, TransferredItem} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column} from '..';
import {useFormatters} from '../../hooks/useFormatters';

export function StockItemRow({item}: {item: IssueItem | TransferredItem}): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  return (
    <Column>
      <AppText isBold>
        {formatModelName({variant: null, ...item}) || t('sync.negativeStock.unknownProduct')}
      </AppText>
      <AppText selectable size="small" color="textSecondary">
        {item.serial ?? t('common.pieceCount', {count: item.pieceCount})}
      </AppText>
    </Column>
  );
}
