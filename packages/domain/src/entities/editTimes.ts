/** When each field of one row was last edited. */
export interface EditTimes {
  /** The id of the edited row. */
  id: string;
  timesByFieldName: Partial<Record<string, string>>;
}
