import {hasRole, type Role} from './shop';
import {TABLE_NAMES, type Row, type TableName} from './tables';

/** The synced fields that a device gets only while one of its staff needs them. */
export const FIELD_GROUPS = ['costs', 'tradeIns'] as const;
export type FieldGroup = (typeof FIELD_GROUPS)[number];

interface FieldGroupDefinition {
  requiredRole: Role;
  /** The fields of the group, each with the value that other devices hold instead. */
  blankFields: {[Name in TableName]?: Partial<Row<Name>>};
}

const FIELD_GROUP_DEFINITIONS: Record<FieldGroup, FieldGroupDefinition> = {
  costs: {
    requiredRole: 'stock_clerk',
    blankFields: {
      products: {costMinor: 0},
      stockUnits: {costMinor: 0},
      stockMovements: {totalCostMinor: null},
      deliveryTotals: {totalCostMinor: 0},
      unitEvents: {previousFields: null},
      saleLines: {costMinor: null},
    },
  },
  tradeIns: {
    requiredRole: 'buyer',
    blankFields: {tradeIns: {sellerName: '', sellerPhone: '', priceMinor: 0}},
  },
};

/** Returns the groups that none of `roles` needs. */
export function listWithheldFieldGroups(roles: readonly Role[]): FieldGroup[] {
  return FIELD_GROUPS.filter(group => !needsFieldGroup(roles, group));
}

export function needsFieldGroup(roles: readonly Role[], fieldGroup: FieldGroup): boolean {
  return hasRole(roles, FIELD_GROUP_DEFINITIONS[fieldGroup].requiredRole);
}

/** Returns the fields of `tableName` that belong to `fieldGroups`, with their blank values. */
export function getBlankFields<Name extends TableName>(
  tableName: Name,
  fieldGroups: readonly FieldGroup[],
): Partial<Row<Name>> {
  return Object.assign(
    {},
    ...fieldGroups.map(group => FIELD_GROUP_DEFINITIONS[group].blankFields[tableName]),
  );
}

/** Returns the tables that have a field of `fieldGroups`. */
export function listRestrictedTables(fieldGroups: readonly FieldGroup[]): TableName[] {
  return TABLE_NAMES.filter(tableName =>
    fieldGroups.some(group => tableName in FIELD_GROUP_DEFINITIONS[group].blankFields),
  );
}
