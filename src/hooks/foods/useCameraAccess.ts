import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { openCameraSettings, prepareBarcodeDecoder } from '@/services/camera/cameraPlatform';

import { subscribeToForeground } from '../app/appStateSubscriptions';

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
  useEffect(() => subscribeToForeground(() => void refreshPermission()), [refreshPermission]);

  const answeredStatus = permission?.granted ? 'granted' : 'denied';
  return {
    status: permission ? answeredStatus : 'requesting',
    canAskAgain: permission?.canAskAgain ?? false,
    requestAccess,
    openSettings: openCameraSettings,
  };
}
