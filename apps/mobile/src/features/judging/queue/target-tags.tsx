import type { QueueItem } from '@vpr/shared/judging';
import { isWaiting } from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { useNow } from '@/api';
import { Row, Tag } from '@/components/ui';
import { timeToTarget } from '../wording';

/** A waiting item's priority, and how it stands against its 24 or 72 hours. */
export function TargetTags({
  item,
}: {
  item: Pick<QueueItem, 'state' | 'priority' | 'reviewDueAt'>;
}): ReactNode {
  const { label, late } = timeToTarget(item.reviewDueAt, useNow());
  if (!isWaiting(item.state)) return null;
  return (
    <Row gap="xs">
      {item.priority === 'fast' && <Tag label="Fast" tone="accent" icon="flash" />}
      <Tag label={label} tone={late ? 'danger' : 'muted'} icon={late ? 'alarm' : undefined} />
    </Row>
  );
}
