import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Unit } from '@vpr/shared/weights';
import type { Href } from 'expo-router';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ErrorState, LoadingState, Screen, toast } from '@/components/ui';
import type { Job } from '@/db/database';
import { useMe } from '@/features/account/me';
import { haptics } from '@/platform/haptics';
import { StorageUnavailable } from '@/platform/sqlite/types';
import { lifterOf } from './lifter';
import { openTrainingLog, useLogHandle } from './log-handle';
import { LOCAL_QUERY, LOG_QUERIES, unreadable } from './log-queries';
import type { LedgerState } from './log/ledger';
import type { TrainingLog } from './log/training-log';

const LogContext = createContext<TrainingLog | null>(null);

/** A failure to open is kept on the handle, where the gate reads it. */
const open = (userId: string): void => void openTrainingLog(userId).catch(() => undefined);

interface LogGateProps {
  /** The header to show until the log is open. */
  title: string;
  back?: Href;
  children: ReactNode;
}

/** Opens the log for the screen inside it. */
export function LogGate({ title, back, children }: LogGateProps): ReactNode {
  const me = useMe();
  const userId = me.user.id;
  const { unit, verifiedBodyweightKg } = lifterOf(me);
  const handle = useLogHandle();
  const { log, error } = handle.userId === userId ? handle : {};

  useEffect(() => open(userId), [userId]);
  // Unlike the cached profile that the log follows, this knows a unit changed while offline.
  useEffect(() => {
    if (log) attempt(log.setLifter({ unit, verifiedBodyweightKg }));
  }, [log, unit, verifiedBodyweightKg]);

  if (log) return <LogContext value={log}>{children}</LogContext>;
  const known = error instanceof StorageUnavailable ? error : null;
  return (
    <Screen title={title} back={back}>
      {error ? (
        <ErrorState
          title={known?.title ?? 'Your log did not open'}
          message={known?.message ?? 'Nothing is lost. Check that this device has space left.'}
          onRetry={() => open(userId)}
        />
      ) : (
        <LoadingState label="Opening your log" />
      )}
    </Screen>
  );
}

/** A sheet on a phone renders outside the gate, so what is in one takes the log as a prop. */
export function useLog(): TrainingLog {
  const log = use(LogContext);
  if (!log) throw new Error('useLog is for components inside a LogGate.');
  return log;
}

export function useLedger<T>(select: (state: LedgerState) => T): T {
  return useStore(useLog().ledger.store, select);
}

export function useUnit(): Unit {
  return useLedger((state) => state.lifter.unit);
}

/** Reads the log, and again whenever it changes. `key` must name all that `job` depends on. */
export function useLogQuery<T>(key: readonly unknown[], job: Job<T>): UseQueryResult<T> {
  const { ledger } = useLog();
  return useQuery({
    ...LOCAL_QUERY,
    queryKey: [LOG_QUERIES, ...key],
    queryFn: () => ledger.read(job).catch(unreadable),
  });
}

/** Lets a command run on without waiting for it, and shows its refusal or failure. */
export function attempt(command: Promise<unknown>): void {
  command.catch((error: Error) => {
    haptics.refuse();
    toast.error(error.message);
  });
}
