import type {CameraRef} from 'react-native-vision-camera';
import type {ScanMode} from '../../camera';
import {calculateScanRectangle, limitSize} from './geometry';
import {runWithDisposal} from './runWithDisposal';
import {MAX_REGION_SIDE_PIXELS, type RgbaImage} from './scanDecoder';

/** Crops and scales off the JavaScript thread. Android's snapshots are RGBA and as large as the view. */
export function captureScanRegion(camera: CameraRef, scanMode: ScanMode): Promise<RgbaImage> {
  return runWithDisposal(async disposeLater => {
    const snapshot = disposeLater(await camera.takeSnapshot());
    const {x, y, width, height} = calculateScanRectangle(snapshot, scanMode);
    const region = disposeLater(await snapshot.cropAsync(x, y, x + width, y + height));
    const size = limitSize(region, MAX_REGION_SIDE_PIXELS[scanMode]);
    const resizedRegion = disposeLater(await region.resizeAsync(size.width, size.height));
    return resizedRegion.toRawPixelDataAsync();
  });
}
