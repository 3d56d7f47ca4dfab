import {z} from 'zod';

/** Returns whether `changes` sets at least one field and no field to undefined. */
export function hasFieldChanges(changes: object): boolean {
  const values = Object.values(changes);
  return values.length > 0 && !values.includes(undefined);
}

/**
 * Returns the schema of an update to some of the fields of `fieldsSchema`. Use it instead of
 * `.partial()`, which fills an omitted field with its `.default()` and so overwrites the stored value.
 */
export function createChangesSchema<FieldsSchema extends z.ZodObject>(
  fieldsSchema: FieldsSchema,
): z.ZodType<Partial<z.output<FieldsSchema>>> {
  const optionalFields = Object.entries(fieldsSchema.shape).map(([fieldName, fieldSchema]) => [
    fieldName,
    // `optional` applies the default of the schema that it wraps, but not one behind a pipe.
    z.unknown().pipe(fieldSchema).optional(),
  ]);
  const changesSchema: z.ZodType = z
    .object(Object.fromEntries(optionalFields))
    .refine(hasFieldChanges);
  return changesSchema as z.ZodType<Partial<z.output<FieldsSchema>>>;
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
