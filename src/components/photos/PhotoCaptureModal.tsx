import {LIMITS, MAX_PHOTO_BASE64_LENGTH} from '@torit/domain';
import {useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {PhotoViewHandle} from '../../platform/camera';
import {CameraModal} from '../CameraModal';
import {Notice} from '../Notice';
import {SubmitButton} from '../SubmitButton';

const MAX_PHOTO_MEGABYTES = LIMITS.photoBytes / 1024 / 1024;

/** `children` appear above the shutter button. */
interface PhotoCaptureModalProps extends PropsWithChildren {
  title: string;
  /** The camera stays open until it is unmounted. */
  onCapture(jpegBase64: string): void;
  onClose(): void;
}

export function PhotoCaptureModal({
  title,
  onCapture,
  onClose,
  children,
}: PhotoCaptureModalProps): ReactNode {
  const {t} = useTranslation();
  const {PhotoView} = usePlatform().camera;
  const photoView = useRef<PhotoViewHandle>(null);
  const [isTooLarge, setIsTooLarge] = useState(false);

  const captureAction = useAsyncAction(async () => {
    setIsTooLarge(false);
    const jpegBase64 = await photoView.current?.capturePhoto();
    // The ref is null if the user closed the camera during the capture.
    if (!jpegBase64 || !photoView.current) {
      return;
    }
    if (jpegBase64.length > MAX_PHOTO_BASE64_LENGTH) {
      setIsTooLarge(true);
    } else {
      onCapture(jpegBase64);
    }
  });

  return (
    <CameraModal
      title={title}
      deniedMessage={t('photos.deniedMessage')}
      onClose={onClose}
      renderCamera={onError => <PhotoView ref={photoView} onError={onError} />}
      controls={
        <>
          {children}
          {isTooLarge && (
            <Notice
              tone="error"
              message={t('photos.tooLarge', {maxMegabytes: MAX_PHOTO_MEGABYTES})}
            />
          )}
          <SubmitButton
            icon="camera-outline"
            label={t('photos.takePhoto')}
            action={captureAction}
          />
        </>
      }
    />
  );
}
