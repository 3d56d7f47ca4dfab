import {isCompleteMapping, type ColumnMapping, type TableLayout} from '@torit/domain';
import {useState} from 'react';
import type {TableSheet} from '../../import/readTableFile';

/** The sheet and the columns of a file that the user reads. */
export interface TableChoice<Field extends string> {
  layout: TableLayout<Field>;
  sheets: TableSheet<Field>[];
  /** Its mapping is complete unless `isChoosingColumns`. */
  table: TableSheet<Field>;
  isChoosingColumns: boolean;
  selectSheet(sheet: TableSheet<Field>): void;
  setMapping(mapping: ColumnMapping<Field>): void;
  setIsChoosingColumns(isChoosingColumns: boolean): void;
}

/** Starts with the first sheet whose columns are recognized, or else asks for the columns. */
export function useTableChoice<Field extends string>(
  sheets: TableSheet<Field>[],
  layout: TableLayout<Field>,
): TableChoice<Field> {
  const isRecognized = (sheet: TableSheet<Field>): boolean =>
    isCompleteMapping(sheet.mapping, layout);
  const [table, setTable] = useState(sheets.find(isRecognized) ?? sheets[0]);
  const [isChoosingColumns, setIsChoosingColumns] = useState(!isRecognized(table));
  return {
    layout,
    sheets,
    table,
    isChoosingColumns,
    selectSheet(sheet) {
      setTable(sheet);
      setIsChoosingColumns(!isRecognized(sheet));
    },
    setMapping: mapping => setTable({...table, mapping}),
    setIsChoosingColumns,
  };
}
