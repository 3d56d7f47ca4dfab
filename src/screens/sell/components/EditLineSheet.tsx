import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {Notice, QueryView, Sheet} from '../../../components';
import {useGetStockedProductQuery} from '../../../features/productSearchApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {QuantitySheet} from './QuantitySheet';

interface EditLineSheetProps {
  line: CartLine;
  /** Also called after the line has been saved. */
  onClose(): void;
}

/** The quantity sheet, opened on a line of the cart. */
export function EditLineSheet({line, onClose}: EditLineSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const query = useGetStockedProductQuery(line.productId ?? skipToken);
  if (query.data) {
    return <QuantitySheet {...query.data} editedLine={line} onSaved={onClose} onClose={onClose} />;
  }
  // No sheet while loading: iOS cannot present a modal while it dismisses another.
  return (
    !query.isLoading && (
      <Sheet title={formatProductName(line)} onClose={onClose}>
        <QueryView query={query}>
          {() => <Notice tone="warning" message={t('sell.sheet.productMissing')} />}
        </QueryView>
      </Sheet>
    )
  );
}
