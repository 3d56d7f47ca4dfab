import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration} from 'react-native';
import {usePlatform} from '../context/PlatformContext';
import {useDistinctCodeHandler} from '../hooks/useDistinctCodeHandler';
import {SCAN_REGIONS, type ScanMode} from '../platform/camera';
import {AppText} from './AppText';
import {CameraModal} from './CameraModal';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {ScanFrame} from './ScanFrame';

const SCAN_VIBRATION_MS = 40;

/** `children` appear below the camera, for the results of continuous scanning. */
interface ScannerModalProps extends PropsWithChildren {
  scanMode?: ScanMode;
  /** Ignores codes, while a sheet among `children` covers the camera. */
  isPaused?: boolean;
  /** Called once each time a code comes into view. The scanner stays open until it is unmounted. */
  onScan(code: string): void;
  onClose(): void;
}

export function ScannerModal({
  scanMode = 'barcode',
  isPaused = false,
  onScan,
  onClose,
  children,
}: ScannerModalProps): ReactNode {
  const {t} = useTranslation();
  const {ScannerView} = usePlatform().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleCodeRead = useDistinctCodeHandler(code => {
    if (!isPaused) {
      Vibration.vibrate(SCAN_VIBRATION_MS);
      onScan(code);
    }
  });

  return (
    <CameraModal
      title={t('common.camera.scan')}
      deniedMessage={t('common.camera.deniedScanMessage')}
      onClose={onClose}
      renderCamera={onError => (
        <>
          <ScannerView
            scanMode={scanMode}
            isTorchOn={isTorchOn}
            onCodeRead={handleCodeRead}
            onError={onError}
          />
          <ScanFrame {...SCAN_REGIONS[scanMode]} />
        </>
      )}
      controls={
        <>
          <Row gap="md">
            <Column isFlexible>
              <AppText color="textSecondary">{t(`common.camera.${scanMode}Hint`)}</AppText>
            </Column>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'filled' : 'tinted'}
              label={t(isTorchOn ? 'common.camera.torchOff' : 'common.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Row>
          {children}
        </>
      }
    />
  );
}
