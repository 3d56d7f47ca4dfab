import {useEffect, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests camera access on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const platform = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    const updatePermission = (isGranted: boolean): void =>
      setPermission(isGranted ? 'granted' : 'denied');
    platform.camera.requestPermission().then(updatePermission, () => updatePermission(false));
    return platform.subscribeToForeground(isForeground => {
      if (isForeground) {
        void platform.camera.hasPermission().then(updatePermission);
      }
    });
  }, [platform]);

  return permission;
}
