import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DestructiveButton,
  QueryScreen,
  Screen,
  SegmentedControl,
  SubmitButton,
} from '../../components';
import {useShowToast} from '../../context/ToastContext';
import {useGetProductDetailQuery} from '../../features/inventoryApi';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {RootScreenProps} from '../../navigation/types';
import type {ProductDetail} from '../../services/product.service';
import {ProductInformation} from './components/ProductInformation';
import {ProductMovementList} from './components/ProductMovementList';
import {ProductUnitList} from './components/ProductUnitList';

const SECTIONS = ['stock', 'details'] as const;

function ProductDetailView({detail}: {detail: ProductDetail}): ReactNode {
  const {product} = detail;
  const {id: productId, isArchived, isService} = product;
  const {t} = useTranslation();
  const {formatProductDetails, formatProductName} = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    isService ? 'details' : 'stock',
  );
  const StockList = product.serialized ? ProductUnitList : ProductMovementList;

  async function setArchived(changes: {isArchived: boolean}): Promise<void> {
    await commitOperation({
      operationType: 'product.update',
      payload: {id: productId, changes},
    }).unwrap();
    showToast(t('inventory.form.saved'));
  }
  const restoreAction = useAsyncAction(() => setArchived({isArchived: false}));

  return (
    <Screen
      isScrollable={section === 'details'}
      title={formatProductName(product)}
      subtitle={formatProductDetails(product)}
      headerActions={
        <Button
          variant="text"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ProductForm', {productId})}
        />
      }
      toolbar={
        !isService && (
          <SegmentedControl
            label={t('inventory.product.title')}
            options={SECTIONS.map(value => ({value, label: t(`inventory.product.${value}`)}))}
            value={section}
            onChange={setSection}
          />
        )
      }
      footer={
        isArchived ? (
          <SubmitButton action={restoreAction} label={t('inventory.archive.restore')} />
        ) : (
          !isService && (
            <Button
              icon="download-outline"
              label={t('common.receiveStock')}
              onPress={() => navigation.navigate('ReceiveStock', {productId})}
            />
          )
        )
      }>
      {section === 'stock' ? (
        <StockList detail={detail} />
      ) : (
        <>
          <ProductInformation detail={detail} />
          {!isArchived && (
            <DestructiveButton
              label={t('inventory.archive.action')}
              confirmTitle={t('inventory.archive.title')}
              confirmMessage={t('inventory.archive.message')}
              confirmLabel={t('inventory.archive.confirm')}
              onConfirm={() => setArchived({isArchived: true})}
            />
          )}
        </>
      )}
    </Screen>
  );
}

export function ProductDetailScreen({route}: RootScreenProps<'ProductDetail'>): ReactNode {
  const {t} = useTranslation();
  const query = useGetProductDetailQuery(route.params.productId);
  return (
    <QueryScreen query={query} title={t('inventory.product.title')}>
      {detail => <ProductDetailView detail={detail} />}
    </QueryScreen>
  );
}
