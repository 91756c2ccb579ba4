import type { VideoSharing } from './types';

export const videoSharing: VideoSharing = {
  label: 'Download video',

  async share(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
