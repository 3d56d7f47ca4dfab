import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {useFormatters} from '../hooks/useFormatters';
import {useDhakaMonth} from '../hooks/useDhakaMonth';
import {shiftMonth} from '../reports/months';

interface MonthSelectorProps {
  /** `yyyy-MM` */
  month: string;
  onChange(month: string): void;
}

/** Steps through months, up to the current one. */
export function MonthSelector({month, onChange}: MonthSelectorProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const currentMonth = useDhakaMonth();
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        variant="tinted"
        label={t('reports.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Column isFlexible>
        <AppText aria-live="polite" size="heading" isBold align="center">
          {formatMonth(month)}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-forward"
        variant="tinted"
        label={t('reports.nextMonth')}
        isDisabled={month >= currentMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
