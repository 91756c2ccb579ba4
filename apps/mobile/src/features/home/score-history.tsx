import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, SectionHeader } from '@/components/ui';
import { progressQuery } from '@/features/progress/progress-query';
import { ScoreChart } from '@/features/progress/score-chart';

/** For a window with room to spare. It stays away until there is a change to draw. */
export function ScoreHistory({ now }: { now: Date }): ReactNode {
  const scores = useQuery(progressQuery).data?.scores ?? [];
  if (scores.length < 2) return null;
  return (
    <>
      <SectionHeader
        title="Score over time"
        action={{ label: 'Progress', onPress: () => router.push('/progress') }}
      />
      <Card>
        <ScoreChart scores={scores} now={now} />
      </Card>
    </>
  );
}
