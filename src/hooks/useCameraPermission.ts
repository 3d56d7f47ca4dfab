import {useEffect, useState} from 'react';
import {usePlatform} from '../context/PlatformContext';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests camera access on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const platform = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    function updatePermission(request: Promise<boolean>): void {
      request.then(
        isGranted => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
    updatePermission(platform.camera.requestPermission());
    return platform.subscribeToForeground(isForeground => {
      if (isForeground) {
        updatePermission(platform.camera.hasPermission());
      }
    });
  }, [platform]);

  return permission;
}
