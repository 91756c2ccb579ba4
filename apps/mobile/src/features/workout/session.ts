import { QueryObserver } from '@tanstack/react-query';
import type { SyncResponse } from '@vpr/shared/training';
import { randomUUID } from 'expo-crypto';
import { api, queryClient, useSession } from '@/api';
import { readBacklog } from '@/db/outbox';
import { meQuery } from '@/features/account/me';
import { setWorkoutOpen } from '@/features/shell/open-workout';
import { deleteSqlite, openSqlite } from '@/platform/sqlite';
import { keepSynced } from './keep-synced';
import { lifterOf } from './lifter';
import { mirrorOnLockScreen } from './lock-screen';
import { inTurn, markBusy, useLogHandle } from './log-handle';
import { LOG_QUERIES } from './log-queries';
import { TrainingLog } from './log/training-log';

const fileOf = (userId: string): string => `training-${userId}.db`;

/** A full batch over a weak connection can take longer than an ordinary call is given. */
const BULK_SYNC = { rows: 200, timeoutMs: 60_000 };

/** Opens a lifter's log and ties it to the app, until they are no longer the one signed in. */
export async function openSession(userId: string): Promise<TrainingLog> {
  const log = await TrainingLog.open({
    connection: await openSqlite(fileOf(userId)),
    lifter: lifterOf(queryClient.getQueryData(meQuery.queryKey)),
    now: Date.now,
    newId: randomUUID,
    send: (request) =>
      api.post<SyncResponse>('/workouts/sync', request, {
        asUser: userId,
        ...(request.rows.length > BULK_SYNC.rows && { timeout: BULK_SYNC.timeoutMs }),
      }),
  });

  const stops = [
    keepSynced(log),
    mirrorOnLockScreen(log),
    followProfile(log),
    refreshQueries(log),
    reportActivity(log, userId),
    useSession.subscribe(closeIfSignedOut),
  ];

  function closeIfSignedOut(): void {
    const { session, ended } = useSession.getState();
    if (session?.userId === userId) return;
    for (const stop of stops.splice(0)) stop();
    void inTurn(() => close(log, userId, ended === 'signed-out'));
  }

  closeIfSignedOut();
  return log;
}

export async function erase(userId: string): Promise<void> {
  await markBusy(userId, false);
  await deleteSqlite(fileOf(userId));
}

/** A lifter who chose to sign out leaves nothing behind, unless the server does not have it yet. */
async function close(log: TrainingLog, userId: string, byChoice: boolean): Promise<void> {
  useLogHandle.setState({}, true);
  const { waiting, refused } = await log.ledger.read(readBacklog);
  const busy = waiting > 0 || refused.length > 0 || log.snapshot() !== null;
  await log.close();
  await (byChoice && !busy ? erase(userId) : markBusy(userId, busy));
}

function followProfile(log: TrainingLog): () => void {
  let known = queryClient.getQueryData(meQuery.queryKey);
  return new QueryObserver(queryClient, { ...meQuery, enabled: false }).subscribe(({ data }) => {
    if (!data || data === known) return;
    known = data;
    log.setLifter(lifterOf(data)).catch(() => undefined);
  });
}

function refreshQueries(log: TrainingLog): () => void {
  const queries = { queryKey: [LOG_QUERIES] };
  return log.ledger.store.subscribe(({ revision }, before) => {
    if (revision === before.revision) return;
    // Invalidating alone would let a first read, begun before the change, stand as fresh.
    void queryClient.cancelQueries(queries).then(() => queryClient.invalidateQueries(queries));
  });
}

/** Tells the tab bar, and the next launch, what is going on without their opening the log. */
function reportActivity(log: TrainingLog, userId: string): () => void {
  let reported: boolean | undefined;
  const report = (): void => {
    const open = log.active.store.getState().sheet !== null;
    const { running, waiting } = log.sync.store.getState();
    const busy = open || running || waiting > 0;
    setWorkoutOpen(open);
    if (busy !== reported) void markBusy(userId, busy);
    reported = busy;
  };
  report();
  const stops = [log.active.store.subscribe(report), log.sync.store.subscribe(report)];
  return () => {
    for (const stop of stops) stop();
    setWorkoutOpen(false);
  };
}
