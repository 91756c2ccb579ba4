import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoLibrary } from './types';

const WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  requestAccess: async () => (await requestPermissionsAsync(WRITE_ONLY)).granted,

  async save(uri) {
    if (!(await getPermissionsAsync(WRITE_ONLY)).granted) return false;
    await Asset.create(uri);
    return true;
  },
};
