import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  EXPIRY_EXPLANATIONS,
  KIND_LABELS,
  REASON_LABELS,
  RECORD_DAYS,
  type Submission,
} from '@vpr/shared/submissions';
import { formatWeight, type Unit } from '@vpr/shared/weights';
import { notifier, type Notice } from '@/platform/notifier';
import { tabs } from '@/platform/tabs';

const REMEMBERED = 200;

function wording(submission: Submission): [verdict: string, body: string] {
  const { state, rejectReason, expiryCause, canRequeue } = submission;
  if (state === 'approved') return ['approved', `White light. It counts for ${RECORD_DAYS} days.`];
  if (state === 'rejected') {
    return ['rejected', `${REASON_LABELS[rejectReason ?? 'other']}. See how to pass next time.`];
  }
  const explanation = EXPIRY_EXPLANATIONS[expiryCause ?? 'unjudged'];
  return ['expired', canRequeue ? `${explanation} You can queue it again.` : explanation];
}

function decisionNotice(submission: Submission, unit: Unit): Notice {
  const { id, kind, claimedKg } = submission;
  const [verdict, body] = wording(submission);
  // A lock screen is no place for a bodyweight.
  const weight = kind === 'bodyweight' ? '' : ` ${formatWeight(claimedKg, unit)}`;
  const title = `${KIND_LABELS[kind]}${weight} ${verdict}`;
  return { id: `decision:${id}`, topic: 'decisions', title, body, href: `/submissions/${id}` };
}

/** A reversed decision, or a second expiry, is news again. */
const markOf = ({ id, state, decidedAt }: Submission) => `${id} ${state} ${decidedAt}`;

/**
 * Announces each decision once, and resolves to whether there was any. What was decided before
 * this device first looked is not news.
 */
export function announceDecisions(
  userId: string,
  submissions: readonly Submission[],
  unit: Unit,
): Promise<boolean> {
  const key = `announced:${userId}`;
  return tabs.exclusively(key, async () => {
    const stored = await AsyncStorage.getItem(key);
    const announced = JSON.parse(stored ?? '[]') as string[];
    const fresh = submissions.filter((item) => item.decidedAt && !announced.includes(markOf(item)));
    if (stored !== null && fresh.length === 0) return false;

    const news = stored === null ? [] : fresh;
    for (const submission of news) await notifier.schedule(decisionNotice(submission, unit));
    const marks = [...fresh.map(markOf), ...announced].slice(0, REMEMBERED);
    await AsyncStorage.setItem(key, JSON.stringify(marks));
    return news.length > 0;
  });
}
