import { countryName } from '@vpr/shared/accounts';
import { CATEGORY_LABELS, formatRank, MEASURE_LABELS } from '@vpr/shared/rankings';
import { formatScore } from '@vpr/shared/scoring';
import { LIFTS } from '@vpr/shared/submissions';
import { fromKg } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TierBadge } from '@/components/tier-badge';
import { Card, Divider, Figure, FigureStrip, Row, Text } from '@/components/ui';
import { useCurrentMe } from '@/features/home/use-current-me';

/** What a visitor will see, with the bio as it is being typed. */
export function PagePreview({ bio }: { bio: string }): ReactNode {
  const { user, standing, records } = useCurrentMe().me;
  const { unit } = user;

  return (
    <Card testID="page-preview">
      <View>
        <Text variant="title">{user.displayName}</Text>
        <Text variant="small" color="muted">
          @{user.handle} · {countryName(user.country)} · {CATEGORY_LABELS[user.sexCategory]}
        </Text>
      </View>
      {bio ? <Text>{bio}</Text> : null}
      <Divider />
      <Row spread>
        {standing && <Figure variant="display" value={formatScore(standing.score)} />}
        <TierBadge tier={standing?.tier ?? null} size={28} named />
      </Row>
      {standing && (
        <Text variant="small" color="muted">
          {formatRank(standing.countryRank)} in {countryName(user.country)} ·{' '}
          {formatRank(standing.worldRank)} in the world
        </Text>
      )}
      <FigureStrip
        figures={LIFTS.map((lift) => {
          const record = records[lift];
          const label = MEASURE_LABELS[lift];
          if (record?.lapsed === false) return { label, value: fromKg(record.kg, unit), unit };
          return { label, value: record ? 'Lapsed' : 'None', color: 'faint' };
        })}
      />
    </Card>
  );
}
