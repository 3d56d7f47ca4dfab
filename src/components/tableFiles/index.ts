export * from './ColumnChooser';
export * from './TableErrorRow';
export * from './TableSource';
export * from './UnreadableFileSheet';
export * from './useTableChoice';
