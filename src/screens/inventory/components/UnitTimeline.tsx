import type {UnitEvent, UnitEventType} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, ListRow, type IconName} from '../../../components';
import {joinDetails} from '../../../i18n/joinDetails';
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
export function UnitTimeline({events}: {events: UnitEvent[]}): ReactNode {
  const {t} = useTranslation();
  const formatAuthorship = useAuthorshipFormatter();
  return (
    <Card isList title={t('inventory.unit.timeline')}>
      {events.map(event => {
        const {icon, tone} = EVENT_APPEARANCES[event.eventType];
        const title = t(`inventory.events.${event.eventType}`);
        const subtitle = formatAuthorship(event);
        return (
          <Column
            key={event.id}
            accessible
            aria-label={`${joinDetails(title, event.note)}: ${subtitle}`}>
            <ListRow icon={icon} iconTone={tone} title={title} subtitle={subtitle}>
              {event.note !== null && <AppText size="small">{event.note}</AppText>}
            </ListRow>
          </Column>
        );
      })}
    </Card>
  );
}
