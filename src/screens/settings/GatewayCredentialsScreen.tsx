import {GATEWAYS, type CredentialStatus, type Gateway} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  EmptyState,
  ListCard,
  Notice,
  QueryView,
  Screen,
  type IconName,
} from '../../components';
import {useListCredentialStatusesQuery} from '../../features/settingsApi';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsConnected} from '../../hooks/useIsConnected';
import {CredentialsSheet} from './components/CredentialsSheet';

const GATEWAY_ICONS: Record<Gateway, IconName> = {
  walletA: 'wallet-outline',
  walletB: 'wallet-outline',
  card: 'card-outline',
  sms: 'chatbox-outline',
};

interface GatewayCardProps {
  gateway: Gateway;
  /** Undefined if the gateway has no credentials. */
  status: CredentialStatus | undefined;
  onPress(): void;
}

function GatewayCard({gateway, status, onPress}: GatewayCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return (
    <ListCard
      icon={GATEWAY_ICONS[gateway]}
      title={t(`settings.gateways.names.${gateway}`)}
      subtitle={status && t('settings.gateways.savedAt', {time: formatDateTime(status.updatedAt)})}
      onPress={onPress}>
      {status ? (
        <Badge tone="success" label={t('settings.gateways.configured')} />
      ) : (
        <Badge tone="neutral" label={t('settings.gateways.notConfigured')} />
      )}
    </ListCard>
  );
}

export function GatewayCredentialsScreen(): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const statusesQuery = useListCredentialStatusesQuery(undefined, {skip: !isConnected});
  const [openGateway, setOpenGateway] = useState<Gateway | null>(null);

  function findStatus(gateway: Gateway): CredentialStatus | undefined {
    return statusesQuery.data?.find(status => status.gateway === gateway);
  }

  return (
    <Screen title={t('settings.gateways.title')}>
      {isConnected ? (
        <QueryView query={statusesQuery}>
          {() => (
            <>
              {GATEWAYS.map(gateway => (
                <GatewayCard
                  key={gateway}
                  gateway={gateway}
                  status={findStatus(gateway)}
                  onPress={() => setOpenGateway(gateway)}
                />
              ))}
              <Notice
                tone="neutral"
                icon="lock-closed-outline"
                message={t('settings.gateways.writeOnlyHint')}
              />
            </>
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.needsConnection')}
          message={t('settings.gateways.offline')}
        />
      )}
      {openGateway && (
        <CredentialsSheet
          gateway={openGateway}
          isConfigured={findStatus(openGateway) !== undefined}
          onClose={() => setOpenGateway(null)}
        />
      )}
    </Screen>
  );
}
