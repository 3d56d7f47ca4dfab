import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ButtonAction} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {convertToAppError} from '../../services/appError';

/** Returns the action that opens the settings in which `error` is fixed, if there are any. */
export function usePrinterErrorAction(error: unknown): ButtonAction | undefined {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const route = useRoute();
  const {openAppSettings} = usePlatform();
  const {code} = convertToAppError(error);
  if (code === 'printer_permission_denied') {
    return {label: t('common.camera.openSettings'), onPress: openAppSettings};
  }
  const isPrinterMissing = code === 'printer_no_printer' || code === 'printer_not_paired';
  if (isPrinterMissing && route.name !== 'PrinterSettings') {
    return {
      label: t('receipt.choosePrinter'),
      onPress: () => navigation.navigate('PrinterSettings'),
    };
  }
  return undefined;
}
