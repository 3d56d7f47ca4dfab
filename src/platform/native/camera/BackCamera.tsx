import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

interface BackCameraProps {
  ref?: Ref<CameraRef>;
  outputs?: CameraOutput[];
  isTorchOn?: boolean;
  onLayout?: ViewProps['onLayout'];
  onPreviewChange?(isPreviewRunning: boolean): void;
  onError(error: Error): void;
}

export function BackCamera({
  isTorchOn,
  onPreviewChange,
  onError,
  ...cameraProps
}: BackCameraProps): ReactElement {
  const [isPreviewRunning, setIsPreviewRunning] = useState(false);
  const device = useCameraDevice('back');
  // CameraX rejects any torch mode, 'off' included, unless the camera is running and has a torch.
  const canSetTorch = isPreviewRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handlePreviewChange(isRunning: boolean): void {
    setIsPreviewRunning(isRunning);
    onPreviewChange?.(isRunning);
  }

  function handleError(error: Error): void {
    // CameraX cancels a pending torch change when a newer one replaces it.
    if (!error.message.includes('OperationCanceledException')) {
      onError(error);
    }
  }

  return (
    <Camera
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      // The default SurfaceView does not support view layering.
      implementationMode="compatible"
      // The accelerometer gives no orientation while the phone is held flat above a counter.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      torchMode={canSetTorch ? torchMode : undefined}
      onPreviewStarted={() => handlePreviewChange(true)}
      onPreviewStopped={() => handlePreviewChange(false)}
      onError={handleError}
    />
  );
}
