import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Field} from '..';
import type {TableChoice} from './useTableChoice';

/** Shows nothing for a file with one sheet. */
export function SheetChips<FieldName extends string>({
  choice: {sheets, table, selectSheet},
}: {
  choice: TableChoice<FieldName>;
}): ReactNode {
  const {t} = useTranslation();
  return (
    sheets.length > 1 && (
      <Field label={t('tableFile.sheet')}>
        <ChipGroup
          label={t('tableFile.sheet')}
          options={sheets.map(({sheetName}, index) => ({value: index, label: sheetName ?? ''}))}
          value={sheets.findIndex(({sheetName}) => sheetName === table.sheetName)}
          onChange={index => selectSheet(sheets[index])}
        />
      </Field>
    )
  );
}
