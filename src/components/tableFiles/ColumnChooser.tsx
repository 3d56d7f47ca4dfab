import {
  isCompleteMapping,
  listFilledCells,
  listLayoutFields,
  listMappedColumns,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, ChipGroup, Column, Field, ListRow} from '..';
import {SheetChips} from './SheetChips';
import type {TableChoice} from './useTableChoice';

interface ColumnChooserProps<FieldName extends string> {
  choice: TableChoice<FieldName>;
  getFieldLabel(field: FieldName): string;
}

/** Shows a decided field as one row, which opens into the file's headings. */
function ColumnField<FieldName extends string>({
  choice: {layout, table, setMapping},
  getFieldLabel,
  field,
}: ColumnChooserProps<FieldName> & {field: FieldName}): ReactNode {
  const {t} = useTranslation();
  const columnName = table.mapping[field];
  const [isExpanded, setIsExpanded] = useState(columnName === undefined);
  const label = getFieldLabel(field);
  const noColumnOption = {value: null, label: t('tableFile.noColumn')};
  const isShared = listMappedColumns(table.mapping).filter(name => name === columnName).length > 1;

  if (!isExpanded && !isShared) {
    const subtitle = columnName ?? noColumnOption.label;
    return <ListRow title={label} subtitle={subtitle} onPress={() => setIsExpanded(true)} />;
  }
  const options = [...new Set(listFilledCells(table.header))].map(name => ({
    value: name,
    label: name,
  }));
  return (
    <Field label={label} errorMessage={isShared ? t('tableFile.sameColumn') : undefined}>
      <ChipGroup<string | null>
        label={label}
        options={layout.requiredFields.includes(field) ? options : [...options, noColumnOption]}
        value={columnName}
        onChange={name => setMapping({...table.mapping, [field]: name})}
      />
    </Field>
  );
}

export function ColumnChooser<FieldName extends string>(
  props: ColumnChooserProps<FieldName>,
): ReactNode {
  const {choice} = props;
  const {t} = useTranslation();
  return (
    <>
      <SheetChips choice={choice} />
      <AppText size="small" color="textSecondary">
        {t('tableFile.chooseColumns')}
      </AppText>
      <Column key={choice.table.sheetName} gap="xs">
        {listLayoutFields(choice.layout).map(field => (
          <ColumnField key={field} field={field} {...props} />
        ))}
      </Column>
    </>
  );
}

/** The main action below a `ColumnChooser`. */
export function ConfirmColumnsButton<FieldName extends string>({
  choice: {layout, table, setIsChoosingColumns},
}: {
  choice: TableChoice<FieldName>;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      label={t('tableFile.confirmColumns')}
      isDisabled={!isCompleteMapping(table.mapping, layout)}
      onPress={() => setIsChoosingColumns(false)}
    />
  );
}
