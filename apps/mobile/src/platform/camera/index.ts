export { cameraPermissions } from './permissions';
export type { Camcorder, CameraAccess, Footage } from './types';
export { Viewfinder } from './viewfinder';
