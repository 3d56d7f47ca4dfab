import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Icon, ListRow, Row, Sheet, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {calculateNetCash, type SalesTotals} from '../../../reports/salesTotals';
import {NetCashRows} from './NetCashRows';

export function NetCashCard({totals}: {totals: SalesTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('home.netCash');
  const amountText = formatMoney(calculateNetCash(totals));
  return (
    <Card isList>
      <Touchable aria-label={`${title}: ${amountText}`} onPress={() => setIsSheetOpen(true)}>
        <ListRow
          title={title}
          icon="cash-outline"
          iconTone="success"
          trailing={
            <Row gap="xs">
              <AppText isBold>{amountText}</AppText>
              <Icon name="chevron-forward" size={20} />
            </Row>
          }
        />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} subtitle={t('home.netCashHint')} onClose={() => setIsSheetOpen(false)}>
          <NetCashRows totals={totals} />
        </Sheet>
      )}
    </Card>
  );
}
