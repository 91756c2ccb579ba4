import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { CameraPermissions } from './types';

export const cameraPermissions: CameraPermissions = {
  source: 'phone',
  requestCamera: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
  isCameraAllowed: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestMicrophone: async () => (await Camera.requestMicrophonePermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
