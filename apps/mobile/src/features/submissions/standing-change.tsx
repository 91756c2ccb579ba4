import { formatScore, type Movement, type Standing } from '@vpr/shared/scoring';
import type { ReactNode } from 'react';
import { TierBadge } from '@/components/tier-badge';
import { Column, Divider, Figure, Icon, Row, Tag, Text } from '@/components/ui';

interface ChangeTagProps {
  gain: number;
  amount: string;
}

function ChangeTag({ gain, amount }: ChangeTagProps): ReactNode {
  if (gain === 0) return null;
  return gain > 0 ? (
    <Tag label={`Up ${amount}`} tone="good" icon="arrow-up" />
  ) : (
    <Tag label={`Down ${amount}`} tone="caution" icon="arrow-down" />
  );
}

interface PlaceProps {
  label: string;
  before: number | undefined;
  after: number;
}

function Place({ label, before, after }: PlaceProps): ReactNode {
  const gain = (before ?? after) - after;
  return (
    <Column accessible grow gap="xs">
      <Text variant="overline" color="faint">
        {label}
      </Text>
      <Row wrap>
        <Figure value={`#${after.toLocaleString()}`} />
        <ChangeTag gain={gain} amount={Math.abs(gain).toLocaleString()} />
      </Row>
    </Column>
  );
}

/** What a pass did, or would do, to a lifter who is ranked after it. */
export function StandingChange({ before, after }: Movement & { after: Standing }): ReactNode {
  const gain = after.score - (before?.score ?? after.score);
  return (
    <Column>
      <Row spread wrap>
        <Column accessible gap="xs">
          <Text variant="overline" color="faint">
            Score
          </Text>
          <Row>
            <Figure variant="display" value={formatScore(after.score)} />
            <ChangeTag gain={gain} amount={formatScore(Math.abs(gain))} />
          </Row>
        </Column>
        <Row>
          {before && before.tier !== after.tier && (
            <>
              <TierBadge tier={before.tier} size={20} />
              <Icon name="arrow-forward" size={16} color="faint" />
            </>
          )}
          <TierBadge tier={after.tier} size={28} named />
        </Row>
      </Row>
      <Divider />
      <Row>
        <Place label="Country" before={before?.countryRank} after={after.countryRank} />
        <Place label="World" before={before?.worldRank} after={after.worldRank} />
      </Row>
    </Column>
  );
}
