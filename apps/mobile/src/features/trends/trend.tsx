import { exerciseById } from '@vpr/shared/exercises';
import { estimatedMaxKg, localDateOf, shiftDate } from '@vpr/shared/training';
import { formatWeight } from '@vpr/shared/weights';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { LineChart } from '@/components/charts/line-chart';
import {
  Card,
  Column,
  EmptyState,
  Figure,
  FigureStrip,
  ListRow,
  Loaded,
  RowGroup,
  Segmented,
  Text,
} from '@/components/ui';
import { dailyBests, type DailyBest } from '@/db/history';
import { formatDay, formatRounded, formatSet } from '@/features/workout/format';
import { useLedger, useLogQuery, useUnit } from '@/features/workout/log-context';
import { useToday } from '@/features/workout/use-today';
import type { Subject } from './subjects';

/** In days. */
export const RANGES = [
  { value: 30, label: '1M' },
  { value: 91, label: '3M' },
  { value: 365, label: '1Y' },
  { value: 36_500, label: 'All' },
] as const;

const times = (ratio: number): string => `${ratio.toFixed(2)}×`;

interface TrendProps {
  subject: Subject;
  days: number;
  onRange: (days: number) => void;
}

export function Trend({ subject, days, onRange }: TrendProps): ReactNode {
  const from = shiftDate(useToday(), -days);
  const query = useLogQuery(['trend', subject.exerciseIds], (sql) =>
    dailyBests(sql, subject.exerciseIds),
  );
  return (
    <>
      <Segmented<number> label="Range" options={RANGES} value={days} onChange={onRange} />
      <Loaded
        query={query}
        isEmpty={(bests) => bests.length === 0}
        empty={
          <EmptyState
            icon="analytics-outline"
            title="Nothing to chart yet"
            message="A point needs a weighted set, logged with a bodyweight, in a finished workout."
          />
        }
      >
        {(bests) => (
          <Reading name={subject.label} bests={bests.filter(({ date }) => date >= from)} />
        )}
      </Loaded>
    </>
  );
}

function Reading({ name, bests }: { name: string; bests: DailyBest[] }): ReactNode {
  const unit = useUnit();
  const own = useLedger((state) => state.ownExercises);
  const [touched, setTouched] = useState<string>();
  const [first, last] = [bests[0], bests.at(-1)];
  if (!first || !last) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing in this range"
        message="Try a longer one."
      />
    );
  }
  const shown = bests.find(({ date }) => date === touched) ?? last;
  const change = Math.round((last.ratio / first.ratio - 1) * 100);
  const direction = change < 0 ? '−' : '+';

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {formatDay(shown.date)}
          </Text>
          <Figure variant="display" value={times(shown.ratio)} unit="bodyweight" />
          <Text variant="small" color="muted" tabular>
            Estimated 1RM {formatRounded(estimatedMaxKg(shown), unit)} {unit} at{' '}
            {formatWeight(shown.bodyweightKg ?? 0, unit)}
          </Text>
        </Column>
        <LineChart
          label={`${name} trend`}
          points={bests.map(({ date, ratio }) => ({ x: parseISO(date).getTime(), y: ratio }))}
          selected={bests.indexOf(shown)}
          onSelect={(index) => setTouched(bests[index]?.date)}
          formatX={(time) => formatDay(localDateOf(time), 'd MMM yyyy')}
          formatY={times}
        />
      </Card>
      <FigureStrip
        figures={[
          { label: 'Best', value: times(Math.max(...bests.map(({ ratio }) => ratio))) },
          {
            label: 'Change',
            value: `${direction}${Math.abs(change)}%`,
            color: change > 0 ? 'good' : 'text',
          },
          { label: 'Days', value: bests.length },
        ]}
      />
      <RowGroup>
        <ListRow
          icon="barbell-outline"
          title={formatSet(shown, unit)}
          subtitle={`${exerciseById(shown.exerciseId, own).name} · ${formatDay(shown.date)}`}
          onPress={() =>
            router.push({ pathname: '/history/[id]', params: { id: shown.workoutId } })
          }
        />
      </RowGroup>
    </>
  );
}
