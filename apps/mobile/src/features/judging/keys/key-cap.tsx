import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles, radius, useBreakpoints } from '@/theme';

/** Whether there is likely a keyboard to show hints for. */
export function useKeyHints(): boolean {
  return useBreakpoints().wide && Platform.OS === 'web';
}

export function KeyCap({ cap }: { cap: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cap}>
      <Text variant="fine" color="muted" center>
        {cap}
      </Text>
    </View>
  );
}

/** A key beside the control that it works. The help sheet is what a screen reader gets. */
export function KeyHint({ cap }: { cap: string }): ReactNode {
  if (!useKeyHints()) return null;
  return (
    <View aria-hidden>
      <KeyCap cap={cap} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cap: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
}));
