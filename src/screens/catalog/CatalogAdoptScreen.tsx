import {generateId} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ConfirmSheet, DiscardGuard, Notice, Screen} from '../../components';
import type {RootScreenProps} from '../../navigation/types';
import {PricingFields} from '../products/components/PricingFields';
import {SaveProductButtons} from '../products/components/SaveProductButtons';
import {SpecSheetCard} from '../products/components/SpecSheetCard';
import {StockTypeField} from '../products/components/StockTypeField';
import {useProductEditor} from '../products/useProductEditor';
import {useStockType} from '../products/useStockType';
import {createCatalogDraft} from './catalogModels';
import {CatalogItemHeader} from './components/CatalogItemHeader';

export function CatalogAdoptScreen({route}: RootScreenProps<'CatalogAdopt'>): ReactNode {
  const {item} = route.params;
  const {t} = useTranslation();
  const [draft] = useState(() => createCatalogDraft(generateId(), item));
  const {form, saveAction, confirmation, hasUnsavedInput} = useProductEditor(draft, 'create');
  const [stockType, setStockType] = useStockType(form);
  return (
    <Screen
      title={t('catalog.adoptTitle')}
      footer={<SaveProductButtons saveAction={saveAction} mode="create" />}>
      <Card>
        <CatalogItemHeader item={item} subtitle={draft.variant ?? t('catalog.standardVariant')} />
        <StockTypeField
          stockTypes={['serialized', 'bulk']}
          value={stockType}
          onChange={setStockType}
        />
      </Card>
      <PricingFields form={form} mode="create" />
      <SpecSheetCard specs={item.specs} />
      <Notice tone="neutral" message={t('catalog.accuracyNotice')} />
      {confirmation && <ConfirmSheet {...confirmation} />}
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}
