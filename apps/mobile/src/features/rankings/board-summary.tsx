import { countryName } from '@vpr/shared/accounts';
import { formatCount, topPercent, type BoardRow } from '@vpr/shared/rankings';
import type { Unit } from '@vpr/shared/weights';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, PickerSheet, Row, Text, Touchable } from '@/components/ui';
import { COUNTRY_OPTIONS } from '@/features/account/profile/countries';
import { space, TOUCH_TARGET, useBreakpoints } from '@/theme';
import { useSpread, type Board } from './queries';
import { SpreadChart } from './spread-chart';

interface BoardSummaryProps {
  board: Board;
  total?: number;
  me?: BoardRow | null;
  unit: Unit;
  onChangeCountry: (country: string) => void;
}

/** Which board this is, how many are on it and how they are spread. */
export function BoardSummary({
  board,
  total,
  me,
  unit,
  onChangeCountry,
}: BoardSummaryProps): ReactNode {
  const { desk } = useBreakpoints();
  const spread = useSpread(board).data;
  const facts = [
    total !== undefined && `${formatCount(total)} ${total === 1 ? 'lifter' : 'lifters'}`,
    me && total && me.rank > 1 && `top ${topPercent(me.rank, total)}%`,
  ];
  const height = desk ? 140 : 56;

  return (
    <Card style={styles.card}>
      <Row spread>
        {board.country ? (
          <CountryButton country={board.country} onChange={onChangeCountry} />
        ) : (
          <View style={styles.title}>
            <Text variant="subheading">All countries</Text>
          </View>
        )}
        <Text variant="small" color="muted" tabular>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {spread && spread.bins.length > 0 ? (
        <SpreadChart
          spread={spread}
          measure={board.lift}
          unit={unit}
          own={me ? (me.kg ?? me.score) : undefined}
          height={height}
        />
      ) : (
        total !== 0 && <View style={{ height: height + space.xl * (me ? 2 : 1) }} />
      )}
    </Card>
  );
}

function CountryButton({
  country,
  onChange,
}: {
  country: string;
  onChange: (country: string) => void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${countryName(country)}, change country`}
        feedback="fade"
        onPress={() => setOpen(true)}
        style={styles.title}
      >
        <Text variant="subheading" numberOfLines={1} style={styles.name}>
          {countryName(country)}
        </Text>
        <Icon name="chevron-down" size={16} color="accent" />
      </Touchable>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Country"
        searchLabel="Search countries"
        options={COUNTRY_OPTIONS}
        value={country}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs, paddingBottom: space.sm },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
  },
  name: { flexShrink: 1 },
});
