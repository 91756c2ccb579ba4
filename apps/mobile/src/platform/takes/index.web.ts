import axios from 'axios';
import { createStore, del, get, set } from 'idb-keyval';
import type { TakeFiles } from './types';

export type { TakeFiles, Transfer } from './types';

const store = createStore('vpr-takes', 'videos');
const addresses = new Map<string, string>();

/** The browser leaves a stored blob on disk until its bytes are asked for. */
async function videoOf(name: string): Promise<Blob> {
  const video = await get<Blob>(name, store);
  if (!video) throw new Error('This browser no longer holds the video.');
  return video;
}

export const takeFiles: TakeFiles = {
  async keep(name, footage) {
    const video = await (await fetch(footage.uri)).blob();
    await set(name, video, store);
    addresses.set(name, footage.uri);
    void navigator.storage.persist();
    return video.size;
  },

  drop: (footage) => URL.revokeObjectURL(footage.uri),

  async locate(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await videoOf(name));
    addresses.set(name, address);
    return address;
  },

  async send(name, { url, headers, offset, signal, onProgress }) {
    const { status } = await axios.patch(url, (await videoOf(name)).slice(offset), {
      headers,
      signal,
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return status;
  },

  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },
};
