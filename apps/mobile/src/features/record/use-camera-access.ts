import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { cameraPermissions, type CameraAccess } from '@/platform/camera';

export interface CameraAccessState {
  /** Undefined until the lifter has answered. */
  access: CameraAccess | undefined;
  askAgain: () => void;
}

/** Asks for the camera once it is needed, and notices when it has been allowed in the settings. */
export function useCameraAccess(isNeeded: boolean): CameraAccessState {
  const [access, setAccess] = useState<CameraAccess>();

  useEffect(() => {
    if (!isNeeded) return;
    void cameraPermissions.requestCamera().then(setAccess);
    // Only looks: Android's own prompt backgrounds the app, so asking here would never end.
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await cameraPermissions.isCameraAllowed())) setAccess('granted');
    });
    return () => subscription.remove();
  }, [isNeeded]);

  return { access, askAgain: () => void cameraPermissions.requestCamera().then(setAccess) };
}
