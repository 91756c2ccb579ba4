import type { ReactNode } from 'react';
import { Button, Column, EmptyState, Loaded, RowGroup } from '@/components/ui';
import { QueueFilters } from './queue-filters';
import { QueueRow } from './queue-row';
import type { LiveQueue } from './use-queue';

interface QueueListProps {
  queue: LiveQueue;
  openId?: string;
  onOpen: (id: string) => void;
}

export function QueueList({ queue, openId, onOpen }: QueueListProps): ReactNode {
  return (
    <Loaded query={queue}>
      {({ items, counts }) => (
        <Column gap="sm">
          <QueueFilters counts={counts} />
          <RowGroup role="group" aria-label="Queue">
            {items.map((item) => (
              <QueueRow key={item.id} item={item} isOpen={item.id === openId} onOpen={onOpen} />
            ))}
          </RowGroup>
          {items.length === 0 && (
            <EmptyState
              icon="checkmark-done"
              title="Nothing waiting"
              message="New videos that match the filters appear here by themselves."
            />
          )}
          {queue.showMore && <Button label="Show more" variant="plain" onPress={queue.showMore} />}
        </Column>
      )}
    </Loaded>
  );
}
