import { SEX_CATEGORIES } from '@vpr/shared/accounts';
import { CATEGORY_LABELS, MEASURE_LABELS, MEASURES } from '@vpr/shared/rankings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segmented } from '@/components/ui';
import { space } from '@/theme';
import type { Board } from './queries';

const SCOPES = [
  { value: 'country', label: 'Country' },
  { value: 'world', label: 'World' },
] as const;
const CATEGORIES = SEX_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
const LIFTS = MEASURES.map((value) => ({ value, label: MEASURE_LABELS[value] }));

interface BoardFiltersProps {
  board: Board;
  onChange: (change: Partial<Board>) => void;
}

export function BoardFilters({ board, onChange }: BoardFiltersProps): ReactNode {
  return (
    <View style={styles.filters}>
      <Segmented
        label="Board"
        options={SCOPES}
        value={board.scope}
        onChange={(scope) => onChange({ scope })}
        style={styles.pair}
      />
      <Segmented
        label="Sex category"
        options={CATEGORIES}
        value={board.sex}
        onChange={(sex) => onChange({ sex })}
        style={styles.pair}
      />
      <Segmented
        label="Ranked by"
        options={LIFTS}
        value={board.lift}
        onChange={(lift) => onChange({ lift })}
        style={styles.lifts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pair: { flexGrow: 1, flexBasis: 136 },
  lifts: { flexGrow: 2, flexBasis: 280 },
});
