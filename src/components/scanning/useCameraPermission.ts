import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { CameraPermission } from '../../adapters/types';

/** Asks on first use, and checks again when the user returns from the phone's settings. */
export function useCameraPermission(): CameraPermission | null {
  const adapters = useAdapters();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    function storeResult(result: Promise<CameraPermission>): void {
      result.then(setPermission, () => setPermission('unavailable'));
    }

    storeResult(
      adapters
        .checkCameraPermission()
        .then(current =>
          current === 'undetermined' ? adapters.requestCameraPermission() : current,
        ),
    );
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        storeResult(adapters.checkCameraPermission());
      }
    });
    return () => subscription.remove();
  }, [adapters]);

  return permission;
}
