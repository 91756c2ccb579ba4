import { useQuery } from '@tanstack/react-query';
import { countryName } from '@vpr/shared/accounts';
import { currentWeights } from '@vpr/shared/me';
import type { Progress } from '@vpr/shared/rankings';
import { formatScore, performanceOf } from '@vpr/shared/scoring';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  FigureStrip,
  Loaded,
  Notice,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useCurrentMe } from '@/features/home/use-current-me';
import { space, useBreakpoints } from '@/theme';
import { NextRankCard } from './next-rank-card';
import { progressQuery } from './progress-query';
import { RecordHistory } from './record-history';
import { ScoreChart } from './score-chart';
import { TierLadder } from './tier-ladder';

export function ProgressScreen(): ReactNode {
  const progress = useQuery(progressQuery);
  return (
    <Screen title="Progress" back="/" width="dashboard" onRefresh={progress.refetch}>
      <Loaded query={progress}>{(data) => <Sections {...data} />}</Loaded>
    </Screen>
  );
}

function Sections({ places, scores, records }: Progress): ReactNode {
  const { desk } = useBreakpoints();
  const { me, now } = useCurrentMe();
  const { unit, country, sexCategory } = me.user;
  const weights = currentWeights(me.records);
  const figures = scores.flatMap(({ score }) => score ?? []);

  return (
    <View style={[styles.sections, desk && styles.beside]}>
      <Column gap="sm" grow={desk}>
        {figures.length > 0 && (
          <Card>
            <FigureStrip
              figures={[
                {
                  label: 'Score',
                  value: me.standing ? formatScore(me.standing.score) : 'Unranked',
                },
                { label: 'Best', value: formatScore(Math.max(...figures)) },
                { label: 'First', value: formatScore(figures[0] ?? 0) },
              ]}
            />
            <ScoreChart scores={scores} now={now} />
          </Card>
        )}
        {places && weights ? (
          <View style={styles.places}>
            <NextRankCard title={countryName(country)} place={places.country} unit={unit} />
            <NextRankCard title="World" place={places.world} unit={unit} />
          </View>
        ) : (
          <Notice
            message="With a current bodyweight and three lifts, this shows what your next rank and tier will take."
            action={{ label: 'Get ranked', onPress: () => router.navigate('/') }}
          />
        )}
        <View style={styles.tiers}>
          <SectionHeader title="Tiers" />
          <TierLadder
            current={me.standing?.tier}
            performance={weights && performanceOf(sexCategory, weights)}
            unit={unit}
          />
        </View>
        <Text variant="small" color="faint">
          Your score is DOTS: the total of your three lifts, scaled by your bodyweight. Weight to
          add is across all three, at the bodyweight you have now.
        </Text>
      </Column>
      {records.length > 0 && (
        <View style={[styles.sections, desk && styles.half]}>
          <SectionHeader title="Verified records" />
          <RecordHistory records={records} unit={unit} now={now} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.lg },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  tiers: { gap: space.lg, marginTop: space.sm },
  half: { width: 400 },
  places: { flexDirection: 'row', gap: space.sm },
});
