import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { openCameraSettings, prepareBarcodeDecoder } from '@/services/camera/cameraPlatform';

export interface CameraAccess {
  status: 'requesting' | 'granted' | 'denied';
  /** Whether `requestAccess` can still show the system's prompt. */
  canAskAgain: boolean;
  requestAccess(): Promise<unknown>;
  /** null in a browser. */
  openSettings: typeof openCameraSettings;
}

/** Requests the camera permission on mount, and reads it again on return from the settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestAccess, refreshPermission] = useCameraPermissions({ request: true });

  useEffect(prepareBarcodeDecoder, []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  const answeredStatus = permission?.granted ? 'granted' : 'denied';
  return {
    status: permission ? answeredStatus : 'requesting',
    canAskAgain: permission?.canAskAgain ?? false,
    requestAccess,
    openSettings: openCameraSettings,
  };
}
