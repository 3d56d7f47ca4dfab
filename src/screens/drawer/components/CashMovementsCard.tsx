import type {Payment} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, ListRow} from '../../../components';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';
import {useFormatters} from '../../../hooks/useFormatters';

export function CashMovementsCard({movements}: {movements: Payment[]}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const formatAuthorship = useAuthorshipFormatter();
  return (
    <Card isList title={t('drawer.movements')}>
      {movements.map(movement => (
        <ListRow
          key={movement.id}
          title={movement.note ?? ''}
          subtitle={formatAuthorship(movement)}
          trailing={<AppText isBold>{formatMoney(movement.amountMinor)}</AppText>}
        />
      ))}
    </Card>
  );
}
