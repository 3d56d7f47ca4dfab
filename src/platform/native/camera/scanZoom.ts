import type {CameraController} from 'react-native-vision-camera';
import type {ScanMode} from '../../camera';

/**
 * At the nearest focus distance, an IMEI barcode has about 2 pixels a module on a 720p screen, and
 * the decoder needs 2.5. A wallet's QR sticker is large enough without zoom.
 */
export const SCAN_ZOOM_FACTORS: Record<ScanMode, number> = {barcode: 2, qr: 1};

/**
 * Call this whenever the preview starts, because CameraX resets the zoom when the camera closes.
 * `Camera` throws if its `zoom` prop is set together with the pinch gesture.
 */
export function applyScanZoom(
  controller: Pick<CameraController, 'maxZoom' | 'setZoom'> | undefined,
  scanMode: ScanMode,
): void {
  // A pinch or a closing camera cancels the request, and scanning continues at the current zoom.
  controller
    ?.setZoom(Math.min(SCAN_ZOOM_FACTORS[scanMode], controller.maxZoom))
    .catch(console.warn);
}
