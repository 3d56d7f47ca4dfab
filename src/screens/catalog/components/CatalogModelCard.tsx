import {formatVariant} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Icon, ListRow} from '../../../components';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {CatalogEntry} from '../../../services/catalog.service';
import type {CatalogModel} from '../catalogModels';
import {CatalogItemHeader} from './CatalogItemHeader';

/** Opens the shop's own product if it has adopted the variant, so that none is adopted twice. */
function VariantRow({item, productId}: CatalogEntry): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const title = formatVariant(item.variant) || t('catalog.standardVariant');
  return productId === null ? (
    <ListRow
      title={title}
      trailing={<Icon name="add-circle-outline" size={24} color="accentText" />}
      onPress={() => navigation.navigate('CatalogAdopt', {item})}
    />
  ) : (
    <ListRow
      title={title}
      trailing={<Badge tone="success" icon="checkmark" label={t('catalog.adopted')} />}
      onPress={() => navigation.navigate('ProductDetail', {productId})}
    />
  );
}

export function CatalogModelCard({model}: {model: CatalogModel}): ReactNode {
  const {t} = useTranslation();
  const [{item}] = model.variants;
  return (
    <Card
      footer={model.variants.map(entry => (
        <VariantRow key={entry.item.id} {...entry} />
      ))}>
      <CatalogItemHeader item={item} subtitle={t(`labels.category.${item.category}`)} />
    </Card>
  );
}
