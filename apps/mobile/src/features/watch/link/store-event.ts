import { figuresLifted, type WatchEvent } from '@vpr/shared/watch';
import { findSet } from '@/db/history';
import type { TrainingLog } from '@/features/workout/log/training-log';

/** Starts an event's write without awaiting, so that it joins the caller's transaction. */
export type EventWrite = () => Promise<unknown>;

const NOTHING: EventWrite = async () => {};

/**
 * Reads what an event needs. Every event has a harmless result: one whose workout, set or rest
 * is gone, or whose set is ticked already, changes nothing.
 */
export async function prepareEvent(log: TrainingLog, event: WatchEvent): Promise<EventWrite> {
  if ('average' in event) {
    // A watch that has not heard of the finish measures on. Its last average will leave that out.
    const endedAt = (await log.findWorkout(event.workoutId))?.endedAt;
    if (endedAt && event.at > Date.parse(endedAt)) return NOTHING;
    return () => log.active.setAvgHeartRate(event.workoutId, event.average);
  }

  if ('rest' in event) {
    const { afterSetId, endsAt } = event.rest;
    return endsAt === undefined
      ? () => log.active.skipRest(afterSetId)
      : () => log.active.setRestEnd(endsAt, afterSetId);
  }

  const { setId } = event.setDone;
  const [workout, stored] = await Promise.all([
    log.findWorkout(event.workoutId),
    log.ledger.read((sql) => findSet(sql, setId)),
  ]);
  if (!workout || !stored) return NOTHING;

  // The watch only estimates the phone's clock, and may tap on after the phone has finished.
  const latest = workout.endedAt ? Date.parse(workout.endedAt) : log.ledger.surroundings.now();
  const at = Math.max(Math.min(event.at, latest), Date.parse(workout.startedAt));

  return () => {
    const onPhone = log.snapshot()?.sets.find(({ id }) => id === setId) ?? stored;
    return log.active.completeSet({ setId, at, ...figuresLifted(event.setDone, onPhone) });
  };
}
