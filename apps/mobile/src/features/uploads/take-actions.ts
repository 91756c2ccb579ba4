import { isLift, type NewSubmission } from '@vpr/shared/submissions';
import type { Footage } from '@/platform/camera/types';
import { photoLibrary } from '@/platform/photo-library';
import { takeFiles } from '@/platform/takes';
import { amendTake, changeTakes, readTakes, type Take } from './take-store';
import { abortUpload, wakeUploads } from './upload-queue';

/** The photo library and the share sheet go by a file's ending. */
export function videoExtension(contentType: string): string {
  return contentType === 'video/quicktime' ? 'mov' : contentType.replace('video/', '');
}

/** Makes footage safe from a restart. It is sent only once `sendToJudges` is called. */
export async function storeTake(
  userId: string,
  claim: NewSubmission,
  footage: Footage,
): Promise<Take> {
  const { contentType } = footage;
  const name = `${claim.id}.${videoExtension(contentType)}`;
  const file = { name, contentType, size: await takeFiles.keep(name, footage) };
  const take: Take = { ...claim, file, stage: 'undecided', isCharged: false };
  await changeTakes(userId, (takes) => [...takes.filter(({ id }) => id !== take.id), take]);
  return take;
}

async function saveToPhotos(take: Take): Promise<boolean> {
  return isLift(take.kind) && photoLibrary.save(await takeFiles.locate(take.file.name));
}

/** Resolves to whether the photo library got the video. A full library does not hold a take back. */
export async function sendToJudges(userId: string, take: Take): Promise<boolean> {
  // Before queueing, because a finished upload deletes the file.
  const isInPhotos = await saveToPhotos(take).catch(() => false);
  await retryTake(userId, take);
  return isInPhotos;
}

export async function retryTake(userId: string, take: Take): Promise<void> {
  await amendTake(userId, take.id, { stage: 'queued', setback: undefined });
  wakeUploads(userId);
}

/** Works offline too: the try comes back when the server hears of it. */
export async function discardTake(userId: string, take: Take): Promise<void> {
  if (take.stage === 'undecided') {
    await changeTakes(userId, (takes) => takes.filter(({ id }) => id !== take.id));
  } else {
    await amendTake(userId, take.id, { stage: 'withdrawn' });
    abortUpload(take.id);
  }
  await takeFiles.remove(take.file.name);
  wakeUploads(userId);
}

/** For a deleted account, whose takes can never be sent. */
export async function eraseTakes(userId: string): Promise<void> {
  for (const take of await readTakes(userId)) await takeFiles.remove(take.file.name);
  await changeTakes(userId, () => []);
}
