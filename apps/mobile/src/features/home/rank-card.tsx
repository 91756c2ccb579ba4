import { formatCount, formatRank, topPercent, type BoardScope } from '@vpr/shared/rankings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Figure, Icon, Row, Text } from '@/components/ui';
import { space } from '@/theme';

interface RankCardProps {
  scope: BoardScope;
  title: string;
  rank: number;
  total: number;
}

export function RankCard({ scope, title, rank, total }: RankCardProps): ReactNode {
  return (
    <Card
      testID={`${scope}-rank`}
      onPress={() => router.navigate({ pathname: '/rankings', params: { scope } })}
      style={styles.card}
    >
      <Row spread>
        <Text variant="overline" color="faint" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={14} color="faint" />
      </Row>
      <Figure variant="title" value={formatRank(rank)} unit={`of\u00a0${formatCount(total)}`} />
      <Text variant="small" color={rank === 1 ? 'accent' : 'muted'}>
        {rank === 1 ? 'First place' : `Top ${topPercent(rank, total)}%`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 0, gap: 2, justifyContent: 'center', paddingVertical: space.md },
  title: { flexShrink: 1 },
});
