import type { Rest } from '@vpr/shared/workout-snapshot';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, ProgressLine, Row, Text } from '@/components/ui';
import { haptics } from '@/platform/haptics';
import { formatClock, spokenDuration } from '../format';
import { attempt, useLog } from '../log-context';
import { useSecondsSince } from '../use-clock';

const STEP_SECONDS = 15;
const NEARLY_OVER_SECONDS = 10;

export function RestBar(): ReactNode {
  const rest = useStore(useLog().active.store, (state) => state.rest);
  return rest && <Countdown rest={rest} />;
}

function Countdown({ rest }: { rest: Rest }): ReactNode {
  const { active } = useLog();
  const total = Math.ceil((rest.endsAt - rest.startedAt) / 1000);
  const left = Math.min(total, -useSecondsSince(rest.endsAt));
  const over = left <= 0;
  const running = left > NEARLY_OVER_SECONDS ? 'accent' : 'caution';
  const tone = over ? 'good' : running;

  useEffect(() => {
    if (left > 0 && left <= 3) haptics.tap();
    if (left !== 0) return;
    haptics.success();
    AccessibilityInfo.announceForAccessibility('Rest is over');
  }, [left]);

  return (
    <>
      <ProgressLine label="Rest left" value={over ? 1 : left / total} tone={tone} thickness={3} />
      <Row>
        <Button
          variant="secondary"
          label={`−${STEP_SECONDS}`}
          aria-label={`Rest ${STEP_SECONDS} seconds less`}
          disabled={over}
          onPress={() => attempt(active.adjustRest(-STEP_SECONDS))}
        />
        <View
          accessible
          role="timer"
          aria-label={`Rest: ${spokenDuration(Math.abs(left))} ${over ? 'over' : 'left'}`}
          style={styles.clock}
        >
          <Text variant="display" color={tone} tabular center numberOfLines={1}>
            {over ? `+${formatClock(-left)}` : formatClock(left)}
          </Text>
        </View>
        <Button
          variant="secondary"
          label={`+${STEP_SECONDS}`}
          aria-label={`Rest ${STEP_SECONDS} seconds more`}
          onPress={() => attempt(active.adjustRest(STEP_SECONDS))}
        />
        <Button
          variant="outline"
          label={over ? 'End' : 'Skip'}
          aria-label={over ? 'End rest' : 'Skip rest'}
          onPress={() => attempt(active.skipRest())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ clock: { flex: 1 } });
