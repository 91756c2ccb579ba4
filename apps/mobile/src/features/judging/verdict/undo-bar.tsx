import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { DecisionLights } from '@/components/decision-lights';
import { Button, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';
import { onClosed, onHidden } from '../console/leaving';
import { KeyHint } from '../keys/key-cap';
import { capOf } from '../keys/shortcuts';
import { useCommands } from '../keys/use-commands';
import { LIGHTS, nameVerdict } from '../wording';
import { sendAllNow, withdraw, type OutgoingVerdict } from './outbox';
import { useOutgoing } from './use-outgoing';

/** The last verdict, while it can be taken back. Leaving the console ends that time. */
export function UndoBar({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const styles = useStyles();
  const last = useOutgoing().findLast(({ status }) => status === 'undoable');
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    const stops = [onHidden(sendAllNow), onClosed(sendAllNow), sendAllNow];
    return () => stops.forEach((stop) => stop());
  }, [focused]);

  function undo(): void {
    if (!last) return;
    withdraw(last);
    onOpen(last.id);
  }
  useCommands({ undo });

  return (
    <View role="status" aria-live="polite" style={styles.anchor}>
      {last && (
        <View style={styles.bar}>
          <DecisionLights verdict={LIGHTS[last.decision.verdict]} lamps={1} size={18} />
          <View style={styles.words}>
            <Text variant="label">{nameVerdict(last.decision)}</Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {last.title}
            </Text>
          </View>
          <KeyHint cap={capOf('undo')} />
          <Button label="Undo" variant="plain" size="small" onPress={undo} />
          <TimeLeft key={last.sendAt} verdict={last} />
        </View>
      )}
    </View>
  );
}

function TimeLeft({ verdict }: { verdict: OutgoingVerdict }): ReactNode {
  const styles = useStyles();
  const [scaleX] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const draining = Animated.timing(scaleX, {
      toValue: 0,
      duration: Math.max(0, verdict.sendAt - Date.now()),
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    draining.start();
    return () => draining.stop();
  }, [scaleX, verdict.sendAt]);
  return <Animated.View style={[styles.timeLeft, { transform: [{ scaleX }] }]} />;
}

const useStyles = makeStyles((colors) => ({
  anchor: {
    position: 'absolute',
    top: space.lg,
    left: space.xxl,
    right: space.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 400,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
  timeLeft: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
}));
