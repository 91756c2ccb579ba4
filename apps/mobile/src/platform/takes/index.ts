import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { TakeFiles } from './types';

export type { TakeFiles, Transfer } from './types';

const SLICE_BYTES = 8 * 1024 * 1024;

/** Built anew each time: iOS moves the documents folder when the app is updated. */
function fileOf(name: string): File {
  return new File(Paths.document, 'takes', name);
}

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

/** The system uploads whole files only, and `File.slice` would read the entire video first. */
function writeSlice(video: File, offset: number, slice: File): void {
  const handle = video.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    slice.create({ overwrite: true });
    slice.write(handle.readBytes(Math.min(SLICE_BYTES, video.size - offset)));
  } finally {
    handle.close();
  }
}

export const takeFiles: TakeFiles = {
  async keep(name, footage) {
    new Directory(Paths.document, 'takes').create({ idempotent: true });
    if (!fileOf(name).exists) await new File(footage.uri).move(fileOf(name));
    return fileOf(name).size;
  },

  drop: (footage) => deleteIfThere(new File(footage.uri)),

  locate: async (name) => fileOf(name).uri,

  async send(name, { url, headers, offset, signal, onProgress }) {
    const video = fileOf(name);
    const slice = new File(Paths.cache, `${name}.slice`);
    // A first attempt hands over the whole file, which iOS goes on sending after the app is suspended.
    const isResuming = offset > 0;
    try {
      if (isResuming) writeSlice(video, offset, slice);
      const { status } = await (isResuming ? slice : video).upload(url, {
        httpMethod: 'PATCH',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    } finally {
      deleteIfThere(slice);
    }
  },

  remove: async (name) => deleteIfThere(fileOf(name)),
};
