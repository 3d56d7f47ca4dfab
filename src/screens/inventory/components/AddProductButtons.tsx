import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../../components';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {convertSearchToPrefill} from '../../products/productForm';

/** `searchText` prefills the new product. */
export function AddProductButtons({searchText}: {searchText: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Row gap="sm">
      <Button
        isFlexible
        variant="secondary"
        icon="add"
        label={t('inventory.addProduct')}
        onPress={() => navigation.navigate('ProductForm', convertSearchToPrefill(searchText))}
      />
      <Button
        isFlexible
        variant="secondary"
        icon="albums-outline"
        label={t('inventory.fromCatalog')}
        onPress={() => navigation.navigate('Catalog')}
      />
    </Row>
  );
}
