/** Returns whether `changes` sets at least one field and no field to undefined. */
export function hasFieldChanges(changes: object): boolean {
  const values = Object.values(changes);
  return values.length > 0 && !values.includes(undefined);
}

/**
 * Returns the fields of `editedFields` that differ from `originalFields`. An edit sends only
 * these, so that two devices can change different fields of one row.
 */
export function pickChangedFields<Fields extends object>(
  originalFields: NoInfer<Fields>,
  editedFields: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const fieldName in editedFields) {
    if (JSON.stringify(editedFields[fieldName]) !== JSON.stringify(originalFields[fieldName])) {
      changes[fieldName] = editedFields[fieldName];
    }
  }
  return changes;
}
