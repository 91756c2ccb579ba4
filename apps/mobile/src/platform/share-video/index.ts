import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { VideoSharing } from './types';

export const videoSharing: VideoSharing = {
  label: 'Share video',

  /** Shares a copy: a take's own file is deleted once uploaded, perhaps while the sheet is open. */
  async share(uri, fileName) {
    const folder = new Directory(Paths.cache, 'shared-video');
    if (folder.exists) folder.delete();
    folder.create();
    const copy = new File(folder, fileName);
    if (uri.startsWith('file:')) await new File(uri).copy(copy);
    else await File.downloadFileAsync(uri, copy);
    await shareAsync(copy.uri, { mimeType: copy.type, UTI: 'public.movie' });
  },
};
