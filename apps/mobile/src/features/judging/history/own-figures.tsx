import { decidedCount, formatApprovalRate, formatShare, formatSpan } from '@vpr/shared/judging';
import { startOfDay, subDays } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/api';
import { Card, FigureStrip, Loaded, Segmented } from '@/components/ui';
import { useFigures } from '../queries';

const PERIODS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: Infinity, label: 'All time' },
];

export function OwnFigures(): ReactNode {
  const [days, setDays] = useState(1);
  const today = startOfDay(useNow());
  const since = days === Infinity ? undefined : subDays(today, days - 1).toISOString();
  const query = useFigures(since);

  return (
    <Card>
      <Segmented label="Period" options={PERIODS} value={days} onChange={setDays} />
      <Loaded query={query}>
        {(figures) => (
          <>
            <FigureStrip
              figures={[
                { label: 'Decided', value: decidedCount(figures).toLocaleString() },
                { label: 'Approved', value: formatApprovalRate(figures) },
                { label: 'On time', value: formatShare(figures.onTime, decidedCount(figures)) },
              ]}
            />
            <FigureStrip
              figures={[
                {
                  label: 'Median time',
                  value: figures.medianSeconds === null ? '–' : formatSpan(figures.medianSeconds),
                },
                { label: 'Voided', value: figures.voided },
                { label: 'Reversed', value: figures.reversed },
              ]}
            />
          </>
        )}
      </Loaded>
    </Card>
  );
}
