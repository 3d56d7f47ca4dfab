import {useState, useRef, type ReactElement} from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraRef,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {ScanMode, ScannerViewProps} from '../../camera';
import {BackCamera} from './BackCamera';
import {calculateScanRectangle, findCentralCode, type Size} from './geometry';
import {normalizeEan13} from './normalizeEan13';
import {applyScanZoom} from './scanZoom';

const OBJECT_TYPES: Record<ScanMode, ScannedObjectType[]> = {
  barcode: ['code-128', 'code-39', 'ean-13', 'ean-8'],
  qr: ['qr'],
};

export function IosScannerView({
  scanMode,
  isTorchOn,
  onCodeRead,
  onError,
}: ScannerViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [viewSize, setViewSize] = useState<Size>({width: 0, height: 0});

  function convertToViewCoordinates(objects: ScannedObject[]): ScannedObject[] {
    try {
      return objects.flatMap(
        object => cameraRef.current?.convertScannedObjectCoordinatesToViewCoordinates(object) ?? [],
      );
    } catch {
      // The conversion throws while the preview starts or stops. A later frame repeats the code.
      return [];
    }
  }

  function handleObjectsScanned(objects: ScannedObject[]): void {
    const codes = convertToViewCoordinates(objects).filter(isScannedCode);
    const code = findCentralCode(codes, calculateScanRectangle(viewSize, scanMode));
    if (code?.value) {
      onCodeRead(code.type === 'ean-13' ? normalizeEan13(code.value) : code.value);
    }
  }

  function handlePreviewChange(isPreviewRunning: boolean): void {
    if (isPreviewRunning) {
      applyScanZoom(cameraRef.current?.controller, scanMode);
    }
  }

  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES[scanMode],
    onObjectsScanned: handleObjectsScanned,
  });

  return (
    <BackCamera
      ref={cameraRef}
      outputs={[objectOutput]}
      isTorchOn={isTorchOn}
      onLayout={event => setViewSize(event.nativeEvent.layout)}
      onPreviewChange={handlePreviewChange}
      onError={onError}
    />
  );
}
