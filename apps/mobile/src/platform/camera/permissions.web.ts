import type { CameraAccess, CameraPermissions } from './types';

async function isAllowed(name: 'camera' | 'microphone'): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** Opening a device is a page's only way to bring up the prompt. */
async function tryDevice(device: MediaStreamConstraints): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(device);
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing';
  }
}

export const cameraPermissions: CameraPermissions = {
  source: 'browser',
  requestCamera: async () => ((await isAllowed('camera')) ? 'granted' : tryDevice({ video: true })),
  isCameraAllowed: () => isAllowed('camera'),
  requestMicrophone: async () => (await tryDevice({ audio: true })) === 'granted',
  openSettings: null,
};
