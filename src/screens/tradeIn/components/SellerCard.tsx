import type {TradeIn} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, DetailRow, OfflineNotice, QueryView} from '../../../components';
import {StoredPhoto} from '../../../components/photos';
import {useFetchSellerIdentityQuery} from '../../../features/tradeInApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {VerificationBadge} from './VerificationBadge';

/** The NID comes from the server and is in memory only while this component is mounted. */
function SellerNid({tradeInId}: {tradeInId: string}): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const query = useFetchSellerIdentityQuery(tradeInId);
  return (
    <QueryView query={query}>
      {({sellerNid, nidPhotoId}) => (
        <>
          <DetailRow label={t('tradeIn.seller.nid')} value={formatDigits(sellerNid)} />
          <StoredPhoto photoId={nidPhotoId} label={t('tradeIn.seller.nidPhoto')} />
        </>
      )}
    </QueryView>
  );
}

export function SellerCard({tradeIn}: {tradeIn: TradeIn}): ReactNode {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const isConnected = useIsConnected();
  const [isNidShown, setIsNidShown] = useState(false);
  return (
    <Card title={t('tradeIn.seller.title')}>
      <DetailRow label={t('tradeIn.detail.name')} value={tradeIn.sellerName} />
      <DetailRow label={t('tradeIn.detail.phone')} value={formatPhone(tradeIn.sellerPhone)} />
      <VerificationBadge method={tradeIn.phoneVerified} />
      {isNidShown ? <SellerNid tradeInId={tradeIn.id} /> : <OfflineNotice />}
      <Button
        variant="secondary"
        icon={isNidShown ? 'eye-off-outline' : 'eye-outline'}
        label={t(isNidShown ? 'tradeIn.detail.hideNid' : 'tradeIn.detail.showNid')}
        isDisabled={!isConnected && !isNidShown}
        onPress={() => setIsNidShown(!isNidShown)}
      />
    </Card>
  );
}
