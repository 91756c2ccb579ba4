import { formatCount, formatRank, topPercent, type ProgressPlace } from '@vpr/shared/rankings';
import type { Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Figure, Text } from '@/components/ui';
import { formatGap } from '@/features/home/words';
import { space } from '@/theme';

interface NextRankCardProps {
  title: string;
  place: ProgressPlace;
  unit: Unit;
}

export function NextRankCard({ title, place, unit }: NextRankCardProps): ReactNode {
  const { rank, total, next } = place;
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="faint" numberOfLines={1}>
        {title}
      </Text>
      <Figure variant="title" value={next ? `Top ${topPercent(rank, total)}%` : 'First'} />
      <Text variant="small" color="muted">
        {formatRank(rank)} of {formatCount(total)}
      </Text>
      <Text variant="label" color="accent" style={styles.next}>
        {next ? `+${formatGap(next.kg, unit)} for ${formatRank(next.rank)}` : 'Nobody is ahead'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  next: { marginTop: space.sm },
});
