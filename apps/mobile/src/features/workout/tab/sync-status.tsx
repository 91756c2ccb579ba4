import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/api';
import { Notice } from '@/components/ui';
import { plural } from '../format';
import { attempt, useLog } from '../log-context';

/** Where the lifter's training is kept, in a few words. */
export function useSyncSummary(): string {
  const { sync, active } = useLog();
  const { running, waiting, refused, error } = useStore(sync.store);
  const training = useStore(active.store, (state) => state.sheet !== null);
  if (running && !error) return 'Syncing…';
  if (waiting > 0) return 'Saved on this device, waiting to sync';
  if (error) return 'Showing what is on this device';
  return training || refused.length > 0 ? 'Saved on this device' : 'All synced';
}

export function RefusedChanges(): ReactNode {
  const { sync } = useLog();
  const { refused, error } = useStore(sync.store);
  const reasons = refused.map(({ kind, rows, reason }) => `${plural(rows, kind)}: ${reason}`);
  if (error instanceof ApiError && !error.isTransient) reasons.push(error.message);
  if (reasons.length === 0) return null;
  return (
    <Notice
      tone="caution"
      title="Some changes are only on this device"
      message={`The server refused them. ${reasons.join(' ')}`}
      action={{ label: 'Send again', onPress: () => attempt(sync.retryRefused()) }}
    />
  );
}
