import type { ReactNode } from 'react';
import { ListRow, LoadingState, RowGroup, Screen, SectionHeader } from '@/components/ui';
import { LogGate } from '@/features/workout/log-context';
import { useHasStandIn } from './stand-in/availability';
import { StandInPanel } from './stand-in/panel';
import { STATUS_WORDS } from './status-words';
import { hasWatchApp, useWatch } from './store';

const HEADER = { title: 'Apple Watch', back: '/settings' } as const;

export function WatchScreen(): ReactNode {
  const hasStandIn = useHasStandIn();
  const screen = (
    <Screen {...HEADER} width="form">
      {hasStandIn ? <StandInPanel /> : <Pairing />}
      <Guide />
    </Screen>
  );
  return hasStandIn ? <LogGate {...HEADER}>{screen}</LogGate> : screen;
}

function Pairing(): ReactNode {
  const status = useWatch((state) => state.status);
  if (!status) return <LoadingState label="Looking for a watch" />;
  return (
    <RowGroup>
      <ListRow
        icon="watch-outline"
        tone={hasWatchApp(status) ? 'good' : undefined}
        title={STATUS_WORDS[status].title}
        subtitle={STATUS_WORDS[status].advice}
      />
    </RowGroup>
  );
}

function Guide(): ReactNode {
  return (
    <>
      <SectionHeader title="On your wrist" />
      <RowGroup>
        <ListRow
          icon="checkmark-circle-outline"
          title="One tap a set"
          subtitle="Done logs the set and starts the rest. To correct the weight or reps first, tap the figure and turn the crown."
        />
        <ListRow
          icon="bag-outline"
          title="Leave the phone in the bag"
          subtitle="Out of reach, the watch carries on through your planned sets and hands them over later."
        />
        <ListRow
          icon="heart-outline"
          title="Heart rate"
          subtitle="Only each workout's average is kept, and only you see it. If it shows --, allow heart rate and workouts in the Health app."
        />
      </RowGroup>
    </>
  );
}
