import { makeStyles, space } from '@/theme';

export const useOverlayStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  center: { justifyContent: 'center', padding: space.xxl },
  bottom: { justifyContent: 'flex-end' },
  panel: { width: '100%', backgroundColor: colors.raised },
}));
