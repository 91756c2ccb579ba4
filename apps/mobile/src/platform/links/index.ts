import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { Links } from './types';

export const links: Links = {
  open: openURL,
  async share(url) {
    // Android's sheet ignores `url`; iOS previews it.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return 'offered';
  },
};
