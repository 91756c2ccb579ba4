import type { ReactNode } from 'react';
import { EmptyState, ErrorState } from '@/components/ui';
import { useCommands } from '../keys/use-commands';
import { setPreferences, usePreferences } from '../preferences';
import type { Sitting } from './use-sitting';

/** Stands in for the player when no next item could be opened. */
export function BetweenItems({
  sitting,
  hasNext,
}: {
  sitting: Sitting;
  hasNext: boolean;
}): ReactNode {
  const hasSkipped = usePreferences(({ skipped }) => skipped.length > 0);

  function carryOn(): void {
    if (!hasNext) setPreferences({ skipped: [] });
    sitting.advance();
  }
  useCommands({ confirm: carryOn });

  if (sitting.failure) {
    return (
      <ErrorState title="The next item did not open" message={sitting.failure} onRetry={carryOn} />
    );
  }
  if (hasNext) {
    return (
      <EmptyState
        icon="videocam-outline"
        title="Another video is waiting"
        action={{ label: 'Judge next', onPress: carryOn }}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title="All caught up"
      message="Nothing else is free under your filters. New videos appear here by themselves."
      action={hasSkipped ? { label: 'Return to skipped items', onPress: carryOn } : undefined}
    />
  );
}
