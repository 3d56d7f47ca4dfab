import {canCorrectPayment} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Button, ListRow, Row} from '../../../components';
import {useHasRole, useShopProfile} from '../../../context/ShopProfileContext';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useDownloadProgress} from '../../../hooks/useDownloadProgress';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import type {CollectionSummary} from '../../../services/collection.service';
import {CorrectPaymentButton} from '../../history/components/CorrectPaymentButton';
import {ReverseCollectionSheet} from './ReverseCollectionSheet';

/** A row for `<Card isList>`, with the collection's slip, its correction and, for the owner, its reversal. */
export function CollectionRow({collection}: {collection: CollectionSummary}): ReactNode {
  const {method, trxId, amountMinor, totalMinor, reversedMinor} = collection;
  const {t} = useTranslation();
  const {formatDateTime, formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const isOwner = useHasRole('owner');
  // A collection can also have paid closed plans, whose rows come with the history.
  const hasHistory = useDownloadProgress('history') === null;
  const hasActions = reversedMinor === 0 && hasHistory;
  const isCorrectable = canCorrectPayment(collection, useShopProfile().staff, useDhakaDate());
  const [isReversing, setIsReversing] = useState(false);
  return (
    <>
      <ListRow
        title={joinDetails(t(`labels.paymentMethod.${method}`), trxId)}
        subtitle={joinDetails(
          formatDateTime(collection.createdAt),
          amountMinor < totalMinor && t('emi.partOfCollection', {amount: formatMoney(totalMinor)}),
          collection.reversalReason,
        )}
        trailing={<AppText isBold>{formatMoney(amountMinor)}</AppText>}>
        {reversedMinor > 0 ? (
          <Badge tone="neutral" label={t('emi.reversed', {amount: formatMoney(reversedMinor)})} />
        ) : (
          collection.hasConflict && <Badge tone="warning" label={t('emi.duplicateTrxId')} />
        )}
      </ListRow>
      {hasActions && (
        <Row gap="sm">
          <Button
            isFlexible
            variant="text"
            icon="receipt-outline"
            label={t('emi.openSlip')}
            onPress={() =>
              navigation.navigate('Slip', {
                documentType: 'collectionSlip',
                documentId: collection.id,
              })
            }
          />
          {isOwner && (
            <Button
              isFlexible
              variant="text"
              icon="arrow-undo-outline"
              label={t('emi.reverse.open')}
              onPress={() => setIsReversing(true)}
            />
          )}
        </Row>
      )}
      {hasActions && isCorrectable && (
        <CorrectPaymentButton
          target={{collectionId: collection.id}}
          payment={{method, trxId, amountMinor: totalMinor}}
        />
      )}
      {isReversing && (
        <ReverseCollectionSheet collection={collection} onClose={() => setIsReversing(false)} />
      )}
    </>
  );
}
