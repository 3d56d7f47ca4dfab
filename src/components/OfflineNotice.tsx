import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsConnected} from '../hooks/useIsConnected';
import {Notice} from './Notice';

/** Shows `message`, by default "Needs connection", while the device is offline. */
export function OfflineNotice({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  return (
    !isConnected && (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={message ?? t('common.needsConnection')}
      />
    )
  );
}
