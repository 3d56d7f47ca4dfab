import type {ColumnMapping} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ChipGroup, Field} from '../../../components';

const MAPPING_FIELDS = ['trxId', 'amount', 'date'] as const;

interface ColumnFieldsProps {
  columnNames: string[];
  mapping: Partial<ColumnMapping>;
  onChange(mapping: Partial<ColumnMapping>): void;
}

export function ColumnFields({columnNames, mapping, onChange}: ColumnFieldsProps): ReactNode {
  const {t} = useTranslation();
  const options = columnNames.map(name => ({value: name, label: name}));
  const noColumnOption = {value: null, label: t('reconciliation.mapping.noColumn')};
  const isColumnShared = (field: keyof ColumnMapping): boolean =>
    mapping[field] !== undefined &&
    MAPPING_FIELDS.some(
      otherField => otherField !== field && mapping[otherField] === mapping[field],
    );

  return (
    <>
      <AppText size="small" color="textSecondary">
        {t('reconciliation.mapping.hint')}
      </AppText>
      {MAPPING_FIELDS.map(field => (
        <Field
          key={field}
          label={t(`reconciliation.mapping.${field}`)}
          errorMessage={isColumnShared(field) ? t('reconciliation.mapping.sameColumn') : undefined}>
          <ChipGroup<string | null>
            label={t(`reconciliation.mapping.${field}`)}
            options={field === 'trxId' ? [...options, noColumnOption] : options}
            value={mapping[field]}
            onChange={columnName => onChange({...mapping, [field]: columnName})}
          />
        </Field>
      ))}
    </>
  );
}
