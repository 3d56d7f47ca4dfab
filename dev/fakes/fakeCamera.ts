import {useEffect, useImperativeHandle} from 'react';
import type {Camera, PhotoViewProps, ScannerViewProps} from '../../src/platform/camera';

export interface FakeCamera extends Camera {
  /** Delivers one read to the open scanner. Throws if none is open. */
  scanCode(code: string): void;
  setPermissionGranted(isGranted: boolean): void;
}

export function createFakeCamera(createJpegBase64: () => string): FakeCamera {
  const codeListeners = new Set<ScannerViewProps['onCodeRead']>();
  let isPermissionGranted = true;

  function ScannerView({onCodeRead}: ScannerViewProps): null {
    useEffect(() => {
      codeListeners.add(onCodeRead);
      return () => {
        codeListeners.delete(onCodeRead);
      };
    }, [onCodeRead]);
    return null;
  }

  function PhotoView({ref}: PhotoViewProps): null {
    useImperativeHandle(ref, () => ({capturePhoto: async () => createJpegBase64()}), []);
    return null;
  }

  return {
    ScannerView,
    PhotoView,
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    scanCode(code) {
      if (codeListeners.size === 0) {
        throw new Error(`no ScannerView is mounted to read code ${code}`);
      }
      [...codeListeners].forEach(listener => listener(code));
    },
  };
}
