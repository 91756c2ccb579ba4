import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { errorMessage } from '@/api';
import { Button, FigureStrip, IconButton, Screen, toast } from '@/components/ui';
import { takeNext } from '../console/take-next';
import { JudgesOnly } from '../judges-only';
import { useKeyHints } from '../keys/key-cap';
import { KeysHelp } from '../keys/keys-help';
import { useCommands } from '../keys/use-commands';
import { setPreferences } from '../preferences';
import { FailedVerdicts } from '../verdict/failed-verdicts';
import { QueueList } from './queue-list';
import { useQueue } from './use-queue';

const open = (id: string): void => router.push({ pathname: '/judge/[id]', params: { id } });
const openHistory = (): void => router.push('/judge/history');

export function QueueScreen(): ReactNode {
  return (
    <JudgesOnly>
      <WorkingQueue />
    </JudgesOnly>
  );
}

function WorkingQueue(): ReactNode {
  const queue = useQueue();
  const hinting = useKeyHints();
  const next = useMutation({
    mutationFn() {
      setPreferences({ skipped: [] });
      return takeNext();
    },
    onSuccess: (id) => (id ? open(id) : toast.info('Nothing is free to judge.')),
    onError: (error) => toast.error(errorMessage(error)),
  });
  function start(): void {
    if (!next.isPending) next.mutate();
  }
  useCommands({ confirm: start, history: openHistory });

  const counts = queue.data?.counts;
  return (
    <Screen
      title="Judge"
      subtitle="Fast reviews first, then the oldest"
      onRefresh={async () => queue.refetch?.()}
      banner={<FailedVerdicts onOpen={open} />}
      actions={
        <>
          <KeysHelp />
          <IconButton icon="time-outline" label="Your history" onPress={openHistory} />
        </>
      }
    >
      {counts && (
        <>
          <FigureStrip
            figures={[
              { label: 'Waiting', value: counts.waiting.toLocaleString() },
              { label: 'Fast', value: counts.fast.toLocaleString() },
              {
                label: 'Overdue',
                value: counts.overdue.toLocaleString(),
                color: counts.overdue > 0 ? 'danger' : 'text',
              },
            ]}
          />
          <Button
            label={hinting ? 'Judge next (Enter)' : 'Judge next'}
            icon="play"
            size="large"
            busy={next.isPending}
            disabled={queue.data?.items.length === 0}
            onPress={start}
          />
        </>
      )}
      <QueueList queue={queue} onOpen={open} />
    </Screen>
  );
}
