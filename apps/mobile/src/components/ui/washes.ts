import { makeStyles } from '@/theme';

export const useWashes = makeStyles((colors) => ({
  muted: { backgroundColor: colors.control },
  accent: { backgroundColor: colors.accentWash },
  good: { backgroundColor: colors.goodWash },
  caution: { backgroundColor: colors.cautionWash },
  danger: { backgroundColor: colors.dangerWash },
  gold: { backgroundColor: colors.goldWash },
}));
