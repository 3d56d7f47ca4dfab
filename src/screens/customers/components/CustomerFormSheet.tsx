import {zodResolver} from '@hookform/resolvers/zod';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  generateId,
  hasFieldChanges,
  parseCustomerPhone,
  pickChangedFields,
  type Customer,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, FormTextField, Notice, SubmitButton} from '../../../components';
import {useFindCustomerByPhoneQuery} from '../../../features/customerApi';
import {useCommitOperationMutation} from '../../../features/operationApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import {buildNewCustomerValues, convertToFormValues, customerFormSchema} from '../customerForm';

interface CustomerFormSheetProps {
  /** The customer to edit, or null to add one that starts from `searchText`. */
  customer: Customer | null;
  searchText: string;
  /** Receives the saved customer, or the existing one who has the typed phone. */
  onSelect(customer: Customer): void;
  onClose(): void;
}

export function CustomerFormSheet({
  customer,
  searchText,
  onSelect,
  onClose,
}: CustomerFormSheetProps): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [commitOperation] = useCommitOperationMutation();
  const form = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: customer
      ? convertToFormValues(customer, formatters)
      : buildNewCustomerValues(searchText),
  });
  const [id] = useState(() => customer?.id ?? generateId());

  const phone = parseCustomerPhone(useWatch({control: form.control, name: 'phone'}));
  const {currentData: phoneMatch} = useFindCustomerByPhoneQuery(
    phone && phone !== customer?.phone ? phone : skipToken,
  );
  const existingCustomer = phoneMatch && phoneMatch.id !== id ? phoneMatch : null;

  const submission = useAsyncAction(
    form.handleSubmit(async fields => {
      if (customer === null) {
        await commitOperation({
          operationType: 'customer.create',
          payload: {...fields, id},
        }).unwrap();
      } else {
        const changes = pickChangedFields(customer, fields);
        if (hasFieldChanges(changes)) {
          await commitOperation({
            operationType: 'customer.update',
            payload: {id, changes},
          }).unwrap();
        }
      }
      onSelect({...fields, id});
    }),
  );

  return (
    <FormSheet
      title={t(customer ? 'customers.edit' : 'customers.new')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {existingCustomer && (
            <Notice
              tone="warning"
              message={t('customers.phoneTaken', {name: existingCustomer.name})}
              action={{
                label: t('customers.useExisting'),
                onPress: () => onSelect(existingCustomer),
              }}
            />
          )}
          <SubmitButton
            label={t('common.save')}
            action={submission}
            isDisabled={existingCustomer !== null}
          />
        </>
      }>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        inputType="personName"
        label={t('customers.name')}
      />
      <FormTextField
        form={form}
        name="phone"
        nextName="address"
        inputType="phone"
        isOptional
        label={t('customers.phone')}
        hint={t('customers.phoneHint')}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="bin"
        inputType="address"
        isOptional
        label={t('customers.address')}
      />
      <FormTextField
        form={form}
        name="bin"
        inputType="digits"
        isOptional
        label={t('customers.bin')}
      />
    </FormSheet>
  );
}
