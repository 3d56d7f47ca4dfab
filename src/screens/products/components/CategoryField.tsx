import {PRODUCT_CATEGORIES, type ProductCategory} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Field, INPUT_PRESETS, InputBox} from '../../../components';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import {createCategoryResolver} from '../../../i18n/categories';
import type {ProductForm} from '../productForm';

interface CategoryFieldProps {
  form: ProductForm;
  onChange(category: ProductCategory): void;
}

/** Selects a built-in category or one of the shop's own, or names a new one. */
export function CategoryField({form, onChange}: CategoryFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatCategory} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const {field, fieldState} = useController({control: form.control, name: 'category'});
  const {data: usedCategories = []} = useListUsedCategoriesQuery();
  // An archived product's category need not be among the used ones.
  const [initialCategory] = useState(field.value);
  // Null while an existing category is selected.
  const [newName, setNewName] = useState<string | null>(null);
  const categories = [...new Set([...PRODUCT_CATEGORIES, ...usedCategories, initialCategory])];

  function setCategory(category: ProductCategory): void {
    field.onChange(category);
    onChange(category);
  }

  function selectOption(category: ProductCategory | null): void {
    setNewName(category === null ? '' : null);
    setCategory(category ?? '');
  }

  function changeNewName(name: string): void {
    setNewName(name);
    setCategory(name.trim() && createCategoryResolver(categories)(name));
  }

  return (
    <Field
      label={t('inventory.product.category')}
      errorMessage={getValidationMessage(fieldState.error)}>
      <ChipGroup<ProductCategory | null>
        label={t('inventory.product.category')}
        options={[
          ...categories.map(category => ({value: category, label: formatCategory(category)})),
          {value: null, label: t('inventory.form.newCategory')},
        ]}
        value={newName === null ? field.value : null}
        onChange={selectOption}
      />
      {newName !== null && (
        <InputBox
          {...INPUT_PRESETS.text}
          autoFocus
          ref={field.ref}
          aria-label={t('inventory.form.categoryName')}
          placeholder={t('inventory.form.categoryExample')}
          returnKeyType="done"
          hasError={fieldState.invalid}
          value={newName}
          onChangeText={changeNewName}
          onBlur={field.onBlur}
        />
      )}
    </Field>
  );
}
