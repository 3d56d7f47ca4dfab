import {SPEC_KEYS, type Product} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow} from '../../../components';

export function SpecSheetCard({specs}: Pick<Product, 'specs'>): ReactNode {
  const {t} = useTranslation();
  const specKeys = SPEC_KEYS.filter(specKey => specKey in specs);
  return (
    specKeys.length > 0 && (
      <Card title={t('catalog.specSheet')}>
        {specKeys.map(specKey => (
          <DetailRow key={specKey} label={t(`catalog.specs.${specKey}`)} value={specs[specKey]} />
        ))}
      </Card>
    )
  );
}
