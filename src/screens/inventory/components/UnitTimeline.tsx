import type {UnitEvent, UnitEventType} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, ListRow, type IconName} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {UnitDetail} from '../../../services/unitDetail.service';
import type {Tone} from '../../../theme';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';

const EVENT_APPEARANCES: Record<UnitEventType, {icon: IconName; tone: Tone}> = {
  received: {icon: 'download-outline', tone: 'success'},
  traded_in: {icon: 'repeat-outline', tone: 'success'},
  sold: {icon: 'cart-outline', tone: 'accent'},
  sale_voided: {icon: 'close-circle-outline', tone: 'error'},
  sale_corrected: {icon: 'create-outline', tone: 'warning'},
  returned: {icon: 'arrow-undo-outline', tone: 'warning'},
  claim_opened: {icon: 'construct-outline', tone: 'warning'},
  claim_closed: {icon: 'checkmark-done-outline', tone: 'neutral'},
  replaced: {icon: 'swap-horizontal-outline', tone: 'warning'},
  issued_as_replacement: {icon: 'swap-horizontal-outline', tone: 'accent'},
  written_off: {icon: 'trash-outline', tone: 'error'},
  transferred: {icon: 'storefront-outline', tone: 'accent'},
  corrected: {icon: 'create-outline', tone: 'warning'},
  restocked: {icon: 'refresh-outline', tone: 'success'},
};

/** Screen readers get each event as `event · note: time · staff`. */
export function UnitTimeline({detail}: {detail: UnitDetail}): ReactNode {
  const {events, previousProducts} = detail;
  const {t} = useTranslation();
  const formatAuthorship = useAuthorshipFormatter();
  const {formatModelName, formatMoney} = useFormatters();

  function formatNote({note, previousFields}: UnitEvent): string | null {
    if (!previousFields) {
      return note;
    }
    const {serial, secondarySerial, costMinor, resalePriceMinor, resaleWarrantyMonths} =
      previousFields;
    const product = previousProducts.find(({id}) => id === previousFields.productId);
    const values = joinDetails(
      product && formatModelName(product),
      serial,
      secondarySerial !== undefined &&
        `${t('inventory.secondarySerial')} ${secondarySerial ?? t('inventory.correctUnit.blank')}`,
      costMinor !== undefined && `${t('inventory.product.cost')} ${formatMoney(costMinor)}`,
      resalePriceMinor !== undefined &&
        `${t('inventory.product.price')} ${formatMoney(resalePriceMinor ?? 0)}`,
      resaleWarrantyMonths !== undefined &&
        t('common.warrantyMonths', {count: resaleWarrantyMonths ?? 0}),
    );
    return t('inventory.correctUnit.previousValues', {values});
  }

  return (
    <Card isList title={t('inventory.unit.timeline')}>
      {events.map(event => {
        const {icon, tone} = EVENT_APPEARANCES[event.eventType];
        const title = t(`inventory.events.${event.eventType}`);
        const note = formatNote(event);
        const subtitle = formatAuthorship(event);
        return (
          <Column key={event.id} accessible aria-label={`${joinDetails(title, note)}: ${subtitle}`}>
            <ListRow icon={icon} iconTone={tone} title={title} subtitle={subtitle}>
              {note !== null && (
                <Column isFlexible>
                  <AppText size="small">{note}</AppText>
                </Column>
              )}
            </ListRow>
          </Column>
        );
      })}
    </Card>
  );
}
