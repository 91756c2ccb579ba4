import type { Progress } from '@vpr/shared/rankings';
import { KIND_LABELS } from '@vpr/shared/submissions';
import { formatWeight, type Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Tag } from '@/components/ui';
import { formatDay } from '@/features/home/words';

const STATUS_TAGS = {
  current: { label: 'Counts', tone: 'good' },
  superseded: { label: 'Superseded', tone: 'muted' },
  lapsed: { label: 'Lapsed', tone: 'muted' },
} as const;

interface RecordHistoryProps {
  records: Progress['records'];
  unit: Unit;
  now: Date;
}

export function RecordHistory({ records, unit, now }: RecordHistoryProps): ReactNode {
  return (
    <RowGroup>
      {records.map(({ submissionId, kind, kg, verifiedAt, expiresAt, status }) => (
        <ListRow
          key={submissionId}
          title={`${KIND_LABELS[kind]}, ${formatWeight(kg, unit)}`}
          subtitle={`${formatDay(verifiedAt, now)} to ${formatDay(expiresAt, now)}`}
          trailing={<Tag {...STATUS_TAGS[status]} />}
        />
      ))}
    </RowGroup>
  );
}
