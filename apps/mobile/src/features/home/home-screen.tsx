import { countryName } from '@vpr/shared/accounts';
import { currentWeights, type Me } from '@vpr/shared/me';
import { CATEGORY_LABELS } from '@vpr/shared/rankings';
import { performanceOf } from '@vpr/shared/scoring';
import { LIFTS, SUBMISSION_KINDS } from '@vpr/shared/submissions';
import { router } from 'expo-router';
import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api';
import { Button, IconButton, Row, Screen, SectionHeader } from '@/components/ui';
import { useWaitingTakes, type WaitingTakes } from '@/features/submissions/waiting';
import { space, useBreakpoints } from '@/theme';
import { RankCard } from './rank-card';
import { RecordCard } from './record-card';
import { ScoreCard } from './score-card';
import { UnrankedCard } from './unranked-card';
import { useCurrentMe } from './use-current-me';

// The chart's drawing library stays out of the first screen's bundle.
const ScoreHistory = lazy(async () => ({
  default: (await import('./score-history')).ScoreHistory,
}));

const CHECKLIST = ['bodyweight', ...LIFTS] as const;

export function HomeScreen(): ReactNode {
  const { me, now } = useCurrentMe();
  const { waiting, count } = useWaitingTakes();
  const { wide, desk } = useBreakpoints();
  const { user, standing, records } = me;
  const weighInIsNext = records.bodyweight?.lapsed !== false && !waiting.bodyweight;
  const actions = <Actions weighInIsNext={weighInIsNext} fill={!wide} />;

  return (
    <Screen
      title="Home"
      subtitle={`@${user.handle} · ${CATEGORY_LABELS[user.sexCategory]}`}
      width="dashboard"
      actions={
        wide ? (
          actions
        ) : (
          <IconButton icon="book-outline" label="Rules" onPress={() => router.push('/rules')} />
        )
      }
      footer={!wide && actions}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <Summary me={me} waiting={waiting} />
      <View style={styles.section}>
        <SectionHeader
          title={standing ? 'Verified records' : 'Get ranked'}
          action={{
            label: count > 0 ? `Submissions (${count})` : 'Submissions',
            onPress: () => router.push('/submissions'),
          }}
        />
        <View style={[styles.records, desk && styles.grid]}>
          {(standing ? SUBMISSION_KINDS : CHECKLIST).map((kind) => (
            <RecordCard
              key={kind}
              kind={kind}
              record={records[kind]}
              waiting={waiting[kind]}
              unit={user.unit}
              now={now}
              style={desk && styles.cell}
            />
          ))}
        </View>
      </View>
      {desk && standing && (
        <Suspense>
          <ScoreHistory key={standing.score} now={now} />
        </Suspense>
      )}
    </Screen>
  );
}

function Summary({ me, waiting }: { me: Me; waiting: WaitingTakes['waiting'] }): ReactNode {
  const { desk } = useBreakpoints();
  const { user, standing, records } = me;
  const weights = currentWeights(records);
  if (!standing || !weights) return <UnrankedCard records={records} waiting={waiting} />;

  return (
    <View style={[styles.summary, desk && styles.beside]}>
      <View style={desk && styles.cell}>
        <ScoreCard
          standing={standing}
          performance={performanceOf(user.sexCategory, weights)}
          unit={user.unit}
        />
      </View>
      <View style={[styles.summary, desk ? styles.cell : styles.beside]}>
        <RankCard
          scope="country"
          title={countryName(user.country)}
          rank={standing.countryRank}
          total={standing.countryTotal}
        />
        <RankCard
          scope="world"
          title="World"
          rank={standing.worldRank}
          total={standing.worldTotal}
        />
      </View>
    </View>
  );
}

function Actions({ weighInIsNext, fill }: { weighInIsNext: boolean; fill: boolean }): ReactNode {
  return (
    <Row>
      <Button
        label="Weigh-in"
        icon="scale-outline"
        variant={weighInIsNext ? 'primary' : 'secondary'}
        onPress={() => router.push('/weigh-in')}
        style={fill && styles.action}
      />
      <Button
        label="Record PR"
        icon="videocam"
        variant={weighInIsNext ? 'secondary' : 'primary'}
        onPress={() => router.push('/record')}
        style={fill && styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  beside: { flexDirection: 'row' },
  section: { gap: space.lg },
  records: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%' },
  action: { flex: 1 },
});
