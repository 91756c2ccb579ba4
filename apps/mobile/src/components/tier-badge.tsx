import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TIER_EMBLEMS, UNRANKED_EMBLEM } from '@vpr/shared/emblems';
import { formatScore, tierInfo, type Tier } from '@vpr/shared/scoring';
import { palettes, space, useScheme, type Scheme } from '@/theme';
import { Emblem } from './emblem';
import { Text } from './ui/text';

function appearanceOf(tier: Tier | null, scheme: Scheme) {
  if (tier === null) {
    return {
      path: UNRANKED_EMBLEM,
      color: palettes[scheme].faint,
      name: 'Unranked',
      spokenName: 'Unranked',
    };
  }
  return { ...tierInfo(tier), path: TIER_EMBLEMS[tier].path, color: TIER_EMBLEMS[tier][scheme] };
}

export function useTierColor(tier: Tier | null): string {
  return appearanceOf(tier, useScheme()).color;
}

interface TierBadgeProps {
  tier: Tier | null;
  size?: number;
  /** Writes the tier's name beside the badge. */
  named?: boolean;
}

export function TierBadge({ tier, size = 24, named }: TierBadgeProps): ReactNode {
  const { path, color, name, spokenName } = appearanceOf(tier, useScheme());
  if (!named) return <Emblem path={path} size={size} color={color} label={spokenName} />;
  return (
    <View accessible role="img" aria-label={spokenName} style={styles.named}>
      <Emblem path={path} size={size} color={color} />
      <Text variant={size >= 40 ? 'title' : size >= 28 ? 'heading' : 'strong'} style={{ color }}>
        {name}
      </Text>
    </View>
  );
}

/** A person's strength, small enough to follow their name. */
export function TierTag({ tier, score }: { tier: Tier | null; score?: number | null }): ReactNode {
  const { path, color, name, spokenName } = appearanceOf(tier, useScheme());
  const figure = score == null ? null : formatScore(score);
  return (
    <View
      accessible
      role="img"
      aria-label={figure ? `${spokenName}, score ${figure}` : spokenName}
      style={styles.tag}
    >
      <Emblem path={path} size={16} color={color} />
      <Text variant="label" style={{ color }}>
        {name}
      </Text>
      {figure && (
        <Text variant="label" color="muted" tabular>
          {figure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  named: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tag: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
