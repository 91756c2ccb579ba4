import type { BoardRow as Line } from '@vpr/shared/rankings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { makeStyles, space } from '@/theme';
import { BoardRow } from './board-row';

/** The viewer's own line, always in view. On a board that is not theirs there is none. */
export function PinnedRow({ me, onJump }: { me: Line | null; onJump: () => void }): ReactNode {
  const styles = useStyles();
  const { user, standing } = useMe();
  if (!me && standing) return null;

  return (
    <View style={styles.bar}>
      <Column grow>
        {me ? (
          <BoardRow testID="own-row" row={me} unit={user.unit} isOwn />
        ) : (
          <Text color="muted">You are unranked, so you are on no board.</Text>
        )}
      </Column>
      {me ? (
        <IconButton icon="locate" label="Jump to me" variant="secondary" onPress={onJump} />
      ) : (
        <Button label="Get ranked" size="small" onPress={() => router.navigate('/')} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));
