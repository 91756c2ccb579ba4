import type { Me } from '@vpr/shared/me';
import type { SubmissionList } from '@vpr/shared/submissions';
import { api, currentUserId } from '@/api';
import { announceDecisions } from '@/features/notifications/decisions';
import { scheduleLapseWarnings } from '@/features/notifications/lapse-warnings';
import { drainUploads } from './upload-queue';

/** What the app does when the system wakes it. Uploads come last: they may use up all its time. */
export async function catchUp(): Promise<void> {
  const userId = await currentUserId();
  if (!userId) return;
  try {
    const [{ user, records }, { items }] = await Promise.all([
      api.get<Me>('/me', { asUser: userId }),
      api.get<SubmissionList>('/submissions', { asUser: userId }),
    ]);
    await announceDecisions(userId, items, user.unit);
    await scheduleLapseWarnings(records, user.unit);
  } finally {
    await drainUploads(userId);
  }
}
