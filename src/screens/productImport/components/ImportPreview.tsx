import {sumBy} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, FormTextField, Notice} from '../../../components';
import {TableSource, type TableChoice} from '../../../components/tableFiles';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ImportPlan} from '../../../import/products/planImport';
import type {ProductField} from '../../../import/products/productLayout';
import {VatRateField} from '../../products/components/VatRateField';
import type {DefaultsForm} from '../defaultsForm';
import {ImportErrorsCard} from './ImportErrorsCard';

interface ImportPreviewProps {
  plan: ImportPlan;
  choice: TableChoice<ProductField>;
  form: DefaultsForm;
}

function CountsCard({plan}: {plan: ImportPlan}): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {branch} = useShopProfile();
  const pieceCount = plan.units.length + sumBy(plan.openingStocks, stock => stock.pieceCount);
  const warningCount = plan.errors.length - plan.skippedRowCount;
  return (
    <Card>
      <DetailRow
        label={t('productImport.newProducts')}
        value={formatNumber(plan.newProducts.length)}
      />
      <DetailRow
        label={t('productImport.changedProducts')}
        value={formatNumber(plan.changedProductCount)}
      />
      {plan.unchangedProductCount > 0 && (
        <DetailRow
          label={t('productImport.unchangedProducts')}
          value={formatNumber(plan.unchangedProductCount)}
        />
      )}
      <DetailRow
        label={t('productImport.skippedRows')}
        value={formatNumber(plan.skippedRowCount)}
        valueColor={plan.skippedRowCount > 0 ? 'errorText' : undefined}
      />
      {warningCount > 0 && (
        <DetailRow
          label={t('productImport.warnings')}
          value={formatNumber(warningCount)}
          valueColor="warningText"
        />
      )}
      <DetailRow
        label={t('productImport.addedStock', {branchName: branch.name})}
        value={t('common.pieceCount', {count: pieceCount})}
      />
    </Card>
  );
}

/** What an import would change, above every row that it would skip or alter. */
export function ImportPreview({plan, choice, form}: ImportPreviewProps): ReactNode {
  const {t} = useTranslation();
  const errorCodes = [...new Set(plan.errors.map(error => error.code))];
  return (
    <>
      {plan.newProducts.length + plan.changedProductCount === 0 && (
        <Notice tone="accent" message={t('productImport.nothingToSave')} />
      )}
      <CountsCard plan={plan} />
      {plan.newProducts.length > 0 && (
        <Card title={t('productImport.defaults')}>
          <VatRateField form={form} name="vatRatePct" />
          <FormTextField
            isOptional
            form={form}
            name="warrantyMonths"
            inputType="integer"
            label={t('productImport.fields.warranty')}
          />
        </Card>
      )}
      <TableSource choice={choice} />
      {errorCodes.map(code => (
        <ImportErrorsCard key={code} errors={plan.errors.filter(error => error.code === code)} />
      ))}
    </>
  );
}
