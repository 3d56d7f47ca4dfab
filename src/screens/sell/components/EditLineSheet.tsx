import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {Notice, QueryView, Sheet} from '../../../components';
import {useGetStockedProductQuery} from '../../../features/productSearchApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {OneOffSheet} from './OneOffSheet';
import {QuantitySheet} from './QuantitySheet';

interface EditLineSheetProps {
  line: CartLine;
  onRemove?(): void;
  /** Also called after the line has been saved. */
  onClose(): void;
}

/** The sheet that changes a line of the cart. */
export function EditLineSheet({line, onRemove, onClose}: EditLineSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const query = useGetStockedProductQuery(line.productId ?? skipToken);
  const handlers = {onSaved: onClose, onRemove, onClose};
  if (line.productId === null) {
    return <OneOffSheet isEditing line={line} {...handlers} />;
  }
  if (query.data) {
    return <QuantitySheet {...query.data} editedLine={line} {...handlers} />;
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
