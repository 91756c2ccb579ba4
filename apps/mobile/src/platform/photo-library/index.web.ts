import type { PhotoLibrary } from './types';

/** A browser has no photo library; the video is offered as a download instead. */
export const photoLibrary: PhotoLibrary = {
  requestAccess: async () => false,
  save: async () => false,
};
