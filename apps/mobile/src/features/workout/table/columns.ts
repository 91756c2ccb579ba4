import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '@/theme';

/** The widths that a set's row shares with the headings above it. */
export const columns = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  number: { width: TOUCH_TARGET },
  previous: { flex: 1, minWidth: 0 },
  weightKg: { width: 68 },
  reps: { width: 52 },
  rpe: { width: TOUCH_TARGET },
  tick: { width: TOUCH_TARGET, marginLeft: space.xs },
});
