import type {Customer} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, IconButton, ListRow, Row} from '../../../components';
import {CustomerBalance} from './CustomerBalance';

interface AttachedCustomerCardProps {
  customer: Customer;
  onOpen(): void;
  onEdit(): void;
  onDetach(): void;
}

export function AttachedCustomerCard({
  customer,
  onOpen,
  onEdit,
  onDetach,
}: AttachedCustomerCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card isList footer={<ListRow title={t('customers.openPage')} onPress={onOpen} />}>
      <ListRow
        icon="checkmark-circle"
        iconTone="success"
        title={customer.name}
        subtitle={t('customers.attached')}
        trailing={
          <Row>
            <IconButton icon="create-outline" label={t('customers.edit')} onPress={onEdit} />
            <IconButton
              icon="person-remove-outline"
              label={t('customers.detach')}
              onPress={onDetach}
            />
          </Row>
        }>
        <CustomerBalance customerId={customer.id} />
      </ListRow>
    </Card>
  );
}
