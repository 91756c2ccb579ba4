import { countryName } from '@vpr/shared/accounts';
import { formatCount, type BoardRow as Line } from '@vpr/shared/rankings';
import { formatScore, tierInfo } from '@vpr/shared/scoring';
import { formatWeight, fromKg, type Unit } from '@vpr/shared/weights';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TierBadge } from '@/components/tier-badge';
import { Figure, Icon, Text, Touchable } from '@/components/ui';
import { openPage } from '@/features/public-page/page-link';
import { makeStyles, radius, space } from '@/theme';

interface BoardRowProps {
  row: Line;
  unit: Unit;
  isOwn: boolean;
  /** Every row of a list gets the room of its longest rank, so that the names line up. */
  rankWidth?: number;
  showCountry?: boolean;
  testID?: string;
}

export function rankWidthFor(rows: readonly Line[]): number {
  const highest = rows.reduce((most, { rank }) => Math.max(most, rank), 10);
  return formatCount(highest).length * 10;
}

export function BoardRow({
  row,
  unit,
  isOwn,
  rankWidth,
  showCountry,
  testID = 'board-row',
}: BoardRowProps): ReactNode {
  const styles = useStyles();
  const { rank, handle, country, tier, score, kg, hasPage } = row;
  const { name, spokenName } = tierInfo(tier);
  const place = showCountry && countryName(country);
  const details = [name, kg !== undefined && formatScore(score), place];
  const spoken = [
    `Rank ${rank}`,
    isOwn ? `${handle} (you)` : handle,
    kg !== undefined && formatWeight(kg, unit),
    spokenName,
    `score ${formatScore(score)}`,
    place,
  ];
  const label = spoken.filter(Boolean).join(', ');

  const content = (
    <View aria-hidden={hasPage} style={styles.row}>
      <Text
        variant="strong"
        tabular
        center
        color={isOwn ? 'accent' : rank <= 3 ? 'text' : 'faint'}
        style={{ minWidth: rankWidth }}
      >
        {formatCount(rank)}
      </Text>
      <TierBadge tier={tier} size={26} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {handle}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {hasPage && <Icon name="open-outline" size={14} color="faint" />}
      {kg === undefined ? (
        <Figure variant="subheading" value={formatScore(score)} />
      ) : (
        <Figure variant="subheading" value={fromKg(kg, unit)} unit={unit} />
      )}
    </View>
  );

  return (
    <View
      testID={testID}
      style={[styles.frame, isOwn && styles.own]}
      {...(!hasPage && { accessible: true, role: 'group', 'aria-label': label })}
    >
      {hasPage && (
        <Touchable
          role="link"
          aria-label={label}
          feedback="highlight"
          onPress={() => openPage(handle)}
          style={styles.link}
        />
      )}
      {content}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  frame: { borderRadius: radius.control },
  link: { position: 'absolute', inset: 0, borderRadius: radius.control },
  own: { backgroundColor: colors.accentWash },
  words: { flex: 1 },
}));
