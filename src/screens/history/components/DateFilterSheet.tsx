import {addCalendarDays, getMonthRange} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, MonthSelector, Sheet} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';

interface DateFilterSheetProps {
  date: string | undefined;
  onSelect(date: string | undefined): void;
  onClose(): void;
}

/** Returns the dates of `month` up to `currentDate`. */
function listPastDates(month: string, currentDate: string): string[] {
  const {firstDate, lastDate} = getMonthRange(month);
  const dates: string[] = [];
  for (
    let date = firstDate;
    date <= lastDate && date <= currentDate;
    date = addCalendarDays(date, 1)
  ) {
    dates.push(date);
  }
  return dates;
}

export function DateFilterSheet({date, onSelect, onClose}: DateFilterSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const currentDate = useDhakaDate();
  const [month, setMonth] = useState((date ?? currentDate).slice(0, 7));
  return (
    <Sheet
      title={t('history.chooseDate')}
      onClose={onClose}
      // In the footer, the arrows stay still while the number of dates changes.
      footer={<MonthSelector month={month} onChange={setMonth} />}>
      <ChipGroup
        label={t('history.chooseDate')}
        options={listPastDates(month, currentDate).map(value => ({
          value,
          label: formatDigits(value.slice(-2)),
        }))}
        value={date}
        onChange={selectedDate => {
          onSelect(selectedDate);
          onClose();
        }}
      />
    </Sheet>
  );
}
