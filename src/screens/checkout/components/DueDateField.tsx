import {addCalendarDays} from '@torit/domain';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ChipGroup, Column, Field, Row, Stepper} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';

const PRESET_DAY_COUNTS = [7, 15, 30];
const MAX_DAY_COUNT = 365;

interface DueDateFieldProps {
  value: string | null;
  onChange(dueDate: string | null): void;
}

/** Chooses the date by which a due is promised, as a number of days from today. */
export function DueDateField({value, onChange}: DueDateFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday} = useFormatters();
  const currentDate = useDhakaDate();
  const dayCount = differenceInCalendarDays(parseISO(value ?? currentDate), parseISO(currentDate));
  return (
    <Field isOptional label={t('checkout.due.date')}>
      <ChipGroup
        label={t('checkout.due.date')}
        options={[
          {value: null, label: t('checkout.due.noDate')},
          ...PRESET_DAY_COUNTS.map(count => ({
            value: addCalendarDays(currentDate, count),
            label: t('checkout.due.dayCount', {count}),
          })),
        ]}
        value={value}
        onChange={onChange}
      />
      {value !== null && (
        <Row gap="sm">
          <Column isFlexible>
            <AppText isBold>{formatDateWithWeekday(value)}</AppText>
            <AppText size="small" color="textSecondary">
              {t('checkout.due.daysFromToday')}
            </AppText>
          </Column>
          <Stepper
            isCompact
            label={t('checkout.due.daysFromToday')}
            value={dayCount}
            minimum={0}
            onChange={count =>
              onChange(addCalendarDays(currentDate, Math.min(count, MAX_DAY_COUNT)))
            }
          />
        </Row>
      )}
    </Field>
  );
}
