import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import type {CameraRef} from 'react-native-vision-camera';
import type {ScannerViewProps} from '../../camera';
import {BackCamera} from './BackCamera';
import {decodeScanRegion} from './scanDecoder';
import {startScanLoop} from './scanLoop';
import {captureScanRegion} from './scanSnapshot';
import {applyScanZoom} from './scanZoom';

/** Decodes preview snapshots with ZXing, because vision-camera's own scanner bundles ML Kit. */
export function AndroidScannerView({
  scanMode,
  isTorchOn,
  onCodeRead,
  onError,
}: ScannerViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const handleCodeRead = useEffectEvent(onCodeRead);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const camera = cameraRef.current;
    if (!isPreviewRunning || camera === null) {
      return undefined;
    }
    applyScanZoom(camera.controller, scanMode);
    return startScanLoop({
      captureRegion: () => captureScanRegion(camera, scanMode),
      decodeRegion: image => decodeScanRegion(image, scanMode),
      onCodeRead: code => handleCodeRead(code),
      onError: error => handleError(error),
    });
  }, [isPreviewRunning, scanMode]);

  return (
    <BackCamera
      ref={cameraRef}
      isTorchOn={isTorchOn}
      onPreviewChange={setIsPreviewRunning}
      onError={onError}
    />
  );
}
