import {listMappedColumns} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '..';
import {SheetChips} from './SheetChips';
import type {TableChoice} from './useTableChoice';

/** The sheet and the columns that were read, with the controls that change them. */
export function TableSource<Field extends string>({
  choice,
}: {
  choice: TableChoice<Field>;
}): ReactNode {
  const {t} = useTranslation();
  const {header, mapping} = choice.table;
  const columnNames = header.cells.filter(cell => listMappedColumns(mapping).includes(cell));
  return (
    <>
      <SheetChips choice={choice} />
      <Notice
        tone="neutral"
        message={t('tableFile.columns', {columnNames: columnNames.join(', ')})}
        action={{
          label: t('tableFile.changeColumns'),
          onPress: () => choice.setIsChoosingColumns(true),
        }}
      />
    </>
  );
}
