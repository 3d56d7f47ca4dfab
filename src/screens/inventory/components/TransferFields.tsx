import type {Branch} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  Column,
  EmptyState,
  Field,
  FormTextField,
  IconButton,
  ListCard,
} from '../../../components';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import type {TransferForm} from '../useTransferForm';

interface TransferFieldsProps {
  transfer: TransferForm;
  targetBranches: Branch[];
}

export function TransferFields({transfer, targetBranches}: TransferFieldsProps): ReactNode {
  const {form, items, removeItem} = transfer;
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name: 'targetBranchId'});
  return (
    <>
      <Field
        label={t('inventory.transfer.targetBranch')}
        errorMessage={getValidationMessage(fieldState.error)}>
        <ChipGroup
          label={t('inventory.transfer.targetBranch')}
          options={targetBranches.map(({id, name}) => ({value: id, label: name}))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {items.length === 0 && (
        <EmptyState
          icon="barcode-outline"
          title={t('inventory.transfer.noItems')}
          message={t('inventory.transfer.hint')}
        />
      )}
      {items.map(({id, product, unit, stockCount}, index) => (
        <ListCard
          key={id}
          title={formatModelName(product)}
          subtitle={unit?.serial ?? t('common.unitsInStock', {unitCount: stockCount})}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('inventory.receive.remove', {
                serial: unit?.serial ?? formatModelName(product),
              })}
              onPress={() => removeItem(index)}
            />
          }>
          {unit === null && (
            <Column isFlexible>
              <FormTextField
                form={form}
                name={`items.${index}.pieceCount`}
                inputType="integer"
                label={t('inventory.transfer.pieceCount')}
              />
            </Column>
          )}
        </ListCard>
      ))}
    </>
  );
}
