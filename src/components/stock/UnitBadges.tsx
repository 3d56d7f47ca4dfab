import type {StockUnit, UnitStatus} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '..';
import type {Tone} from '../../theme';

const UNIT_STATUS_TONES: Record<UnitStatus, Tone> = {
  in_stock: 'success',
  sold: 'accent',
  rma: 'warning',
  returned: 'error',
  written_off: 'neutral',
};

export function UnitBadges({unit}: {unit: StockUnit}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Badge tone={UNIT_STATUS_TONES[unit.status]} label={t(`labels.unitStatus.${unit.status}`)} />
      {unit.source === 'trade_in' && <Badge tone="warning" label={t('labels.used')} />}
    </>
  );
}
