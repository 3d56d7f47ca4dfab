import {toBase64} from '@exodus/bytes/base64.js';
import {useImperativeHandle, type ReactElement} from 'react';
import {
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type {PhotoViewProps} from '../../camera';
import {BackCamera} from './BackCamera';
import {limitSize} from './geometry';
import {runWithDisposal} from './runWithDisposal';

const MAX_PHOTO_SIDE_PIXELS = 1280;
const JPEG_QUALITY_PCT = 80;

function captureJpegBase64(photoOutput: CameraPhotoOutput): Promise<string> {
  return runWithDisposal(async disposeLater => {
    const photo = disposeLater(await photoOutput.capturePhoto({flashMode: 'off'}, {}));
    const uprightImage = disposeLater(await photo.toImageAsync());
    const {width, height} = limitSize(uprightImage, MAX_PHOTO_SIDE_PIXELS);
    const resizedImage = disposeLater(await uprightImage.resizeAsync(width, height));
    const {buffer} = await resizedImage.toEncodedImageDataAsync('jpg', JPEG_QUALITY_PCT);
    return toBase64(new Uint8Array(buffer));
  });
}

export function PhotoView({ref, onError}: PhotoViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({capturePhoto: () => captureJpegBase64(photoOutput)}), [
    photoOutput,
  ]);

  return <BackCamera outputs={[photoOutput]} onError={onError} />;
}
