import { nextSet, type WorkoutSnapshot } from '@vpr/shared/workout-snapshot';
import { liveActivity } from '@/platform/live-activity';
import type { WorkoutCard } from '@/platform/live-activity/types';
import { notifier } from '@/platform/notifier';
import { formatSet } from './format';
import type { TrainingLog } from './log/training-log';

const HREF = '/workout/active';
const REST_NOTICE = 'rest-over';

function cardOf(snapshot: WorkoutSnapshot): WorkoutCard {
  const { sets, rest, name, unit } = snapshot;
  const next = nextSet(snapshot);
  const done = sets.filter((set) => set.completedAt !== null).length;
  const idle = sets.length === 0 ? 'Add an exercise' : `All ${sets.length} sets done`;
  const figures = next && next.reps > 0 ? ` · ${formatSet(next, unit)}` : '';
  return {
    title: next?.exerciseName ?? name,
    detail: next ? `Set ${next.number} of ${next.outOf}${figures}` : idle,
    restEndsAt: rest && rest.endsAt > Date.now() ? rest.endsAt : null,
    progress: sets.length === 0 ? 0 : done / sets.length,
    href: HREF,
  };
}

async function present(card: WorkoutCard | null): Promise<void> {
  const announceRest = card?.restEndsAt
    ? notifier.schedule(
        {
          id: REST_NOTICE,
          topic: 'rest',
          title: 'Rest is over',
          body: `${card.title}: ${card.detail}`,
          href: HREF,
        },
        new Date(card.restEndsAt),
      )
    : notifier.cancel(REST_NOTICE);
  await Promise.all([announceRest, card ? liveActivity.show(card) : liveActivity.end()]);
}

/** Keeps the live activity, and the notification for the end of rest, in step with the workout. */
export function mirrorOnLockScreen(log: Pick<TrainingLog, 'watchSnapshot'>): () => void {
  let turn = Promise.resolve();
  let shown: string | undefined;
  let asked = false;

  function follow(snapshot: WorkoutSnapshot | null): void {
    const card = snapshot && cardOf(snapshot);
    if (JSON.stringify(card) === shown) return;
    shown = JSON.stringify(card);
    turn = turn
      .then(async () => {
        if (card && !asked) {
          asked = true;
          await notifier.register();
        }
        await present(card);
      })
      // The workout goes on without its lock screen.
      .catch((error: unknown) => console.warn(error));
  }

  const stop = log.watchSnapshot(follow);
  return () => {
    stop();
    follow(null);
  };
}
