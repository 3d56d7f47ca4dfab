import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  IconButton,
  ProgressBar,
  QueryView,
  Screen,
  SubmitButton,
} from '../../../components';
import {ColumnChooser, ConfirmColumnsButton, useTableChoice} from '../../../components/tableFiles';
import {useSession} from '../../../context/SessionContext';
import {useShowToast} from '../../../context/ToastContext';
import {useAbortableAction} from '../../../hooks/useAbortableAction';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ImportDefaults} from '../../../import/products/planImport';
import {PRODUCT_LAYOUT, type ProductField} from '../../../import/products/productLayout';
import type {TableFile} from '../../../import/readTableFile';
import {saveProductImport} from '../../../services/productImport.service';
import {useDefaultsForm} from '../defaultsForm';
import {useImportPlan} from '../useImportPlan';
import {ImportPreview} from './ImportPreview';

interface ImportStepsProps {
  file: TableFile<ProductField>;
  onCloseFile(): void;
}

/** Asks for the columns if they are not recognized, shows the preview, and saves on Confirm. */
export function ImportSteps({file, onCloseFile}: ImportStepsProps): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const choice = useTableChoice(file.sheets, PRODUCT_LAYOUT);
  const planQuery = useImportPlan(choice.isChoosingColumns ? null : choice.table);
  const form = useDefaultsForm();
  // Null unless the import is being saved.
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  const plan = planQuery.data;
  const productCount = plan ? plan.newProducts.length + plan.changedProductCount : 0;

  async function savePlan(defaults: ImportDefaults, signal: AbortSignal): Promise<void> {
    if (!plan) {
      return;
    }
    setSavedFraction(0);
    try {
      await saveProductImport(session, plan, {defaults, signal, onProgress: setSavedFraction});
    } catch (error) {
      // The next attempt saves only what is still missing.
      setSavedFraction(null);
      planQuery.refetch();
      throw error;
    }
    showToast(t('productImport.done', {count: productCount}));
    if (!signal.aborted) {
      navigation.goBack();
    }
  }

  const saveAction = useAbortableAction(signal =>
    form.handleSubmit(defaults => savePlan(defaults, signal))(),
  );
  const heading = {title: t('productImport.title'), subtitle: file.fileName};

  if (savedFraction !== null) {
    return (
      <Screen {...heading}>
        <AppText isBold>{t('productImport.saving')}</AppText>
        <ProgressBar label={t('productImport.saving')} fraction={savedFraction} />
        <AppText size="small" color="textSecondary">
          {t('productImport.interruptionHint')}
        </AppText>
      </Screen>
    );
  }

  const closeButton = (
    <IconButton
      icon="folder-open-outline"
      label={t('productImport.chooseOtherFile')}
      onPress={onCloseFile}
    />
  );
  if (choice.isChoosingColumns) {
    return (
      <Screen
        {...heading}
        headerActions={closeButton}
        footer={<ConfirmColumnsButton choice={choice} />}>
        <ColumnChooser
          choice={choice}
          getFieldLabel={field => t(`productImport.fields.${field}`)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      headerActions={closeButton}
      footer={
        <SubmitButton
          label={t('productImport.confirm')}
          isDisabled={productCount === 0}
          action={saveAction}
        />
      }>
      <QueryView query={planQuery}>
        {data => <ImportPreview plan={data} choice={choice} form={form} />}
      </QueryView>
    </Screen>
  );
}
