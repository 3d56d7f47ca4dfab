import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, ListCard, Row} from '../../../components';

interface AttachedCustomerCardProps {
  name: string;
  onEdit(): void;
  onDetach(): void;
}

export function AttachedCustomerCard({
  name,
  onEdit,
  onDetach,
}: AttachedCustomerCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListCard
      icon="checkmark-circle"
      iconTone="success"
      title={name}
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
      }
    />
  );
}
