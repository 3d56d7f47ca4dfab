import type {Customer} from '@torit/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, ListCard, PagedList, SearchBar, Sheet} from '../../../components';
import {useSearchCustomersInfiniteQuery} from '../../../features/customerApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING} from '../../../theme';
import {AttachedCustomerCard} from './AttachedCustomerCard';
import {CustomerFormSheet} from './CustomerFormSheet';

/** `children` are sheets that open above this one. */
interface CustomerPickerSheetProps extends PropsWithChildren {
  attachedCustomer: Customer | null;
  /** Null detaches `attachedCustomer`. */
  onSelect(customer: Customer | null): void;
  onClose(): void;
}

/** Finds, adds, edits or detaches a customer. */
export function CustomerPickerSheet({
  attachedCustomer,
  onSelect,
  onClose,
  children,
}: CustomerPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const [formMode, setFormMode] = useState<'add' | 'edit' | null>(null);
  const query = useSearchCustomersInfiniteQuery(searchText);
  const isSearching = searchText.trim() !== '';

  function selectCustomer(customer: Customer | null): void {
    setFormMode(null);
    onSelect(customer);
  }

  function openCustomer(customerId: string): void {
    onClose();
    navigation.navigate('CustomerDetail', {customerId});
  }

  function formatContact({phone, address}: Customer): string {
    return joinDetails(phone && formatPhone(phone), address);
  }

  return (
    <Sheet
      title={t('customers.title')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('customers.new')}
          onPress={() => setFormMode('add')}
        />
      }>
      <SearchBar
        placeholder={t('customers.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.list}>
        <PagedList
          query={query}
          getKey={customer => customer.id}
          renderItem={customer => (
            <ListCard
              icon="person-outline"
              title={customer.name}
              subtitle={formatContact(customer)}
              onPress={() => selectCustomer(customer)}
            />
          )}
          header={
            attachedCustomer && !isSearching ? (
              <AttachedCustomerCard
                customer={attachedCustomer}
                onOpen={() => openCustomer(attachedCustomer.id)}
                onEdit={() => setFormMode('edit')}
                onDetach={() => selectCustomer(null)}
              />
            ) : undefined
          }
          emptyState={
            <EmptyState
              icon="people-outline"
              title={t(isSearching ? 'customers.noMatch' : 'customers.empty')}
              message={t('customers.emptyMessage')}
            />
          }
        />
      </View>
      {formMode && (
        <CustomerFormSheet
          customer={formMode === 'edit' ? attachedCustomer : null}
          searchText={searchText}
          onSelect={selectCustomer}
          onClose={() => setFormMode(null)}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A set height keeps the search bar still while the number of results changes.
  list: {height: 360, flexShrink: 1, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm},
});
