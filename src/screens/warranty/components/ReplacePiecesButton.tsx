import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNotice, Notice, SubmitButton} from '../../../components';
import {useGetStockedProductQuery} from '../../../features/productSearchApi';
import type {AsyncAction} from '../../../hooks/useAsyncAction';

interface ReplacePiecesButtonProps {
  productId: string;
  pieceCount: number;
  isExpired?: boolean;
  action: AsyncAction<[]>;
}

/** Confirms a replacement of bulk goods, if the branch has the pieces. */
export function ReplacePiecesButton({
  productId,
  pieceCount,
  isExpired,
  action,
}: ReplacePiecesButtonProps): ReactNode {
  const {t} = useTranslation();
  const query = useGetStockedProductQuery(productId);
  const stockCount = Math.max(query.data?.stockCount ?? 0, 0);
  const hasShortage = stockCount < pieceCount;
  return (
    <>
      <ErrorNotice error={query.error} />
      {query.isSuccess && hasShortage && !action.isPending && (
        <Notice tone="error" message={t('warranty.pieces.shortage', {stockCount})} />
      )}
      <SubmitButton
        variant={isExpired ? 'danger' : 'primary'}
        label={t(isExpired ? 'warranty.expiry.confirm' : 'warranty.replacement.confirm')}
        isDisabled={hasShortage}
        action={action}
      />
    </>
  );
}
