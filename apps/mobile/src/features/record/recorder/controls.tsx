import {
  isLift,
  lengthLimitsSeconds,
  RULES_BY_KIND,
  type SubmissionKind,
} from '@vpr/shared/submissions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  Column,
  Field,
  Notice,
  ProgressLine,
  Row,
  Segmented,
  Text,
  Touchable,
} from '@/components/ui';
import { RuleList } from '@/features/rules/rule-list';
import { makeStyles, platformLights, radius, space, typeScale } from '@/theme';
import type { RecorderPhase, RecorderState } from './use-recorder';
import { useSecondsSince } from './use-seconds-since';

const DELAYS = [0, 5, 10, 20].map((value) => ({ value, label: value ? `${value} s` : 'Off' }));
const CLOSING_SECONDS = 10;

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

/** Large enough to read from under the bar. */
function PlatformClock({ text, isClosing }: { text: string; isClosing?: boolean }): ReactNode {
  return (
    <Text
      role="timer"
      tabular
      center
      allowFontScaling={false}
      color={isClosing ? 'caution' : 'text'}
      style={useStyles().clock}
    >
      {text}
    </Text>
  );
}

interface ReadyProps {
  kind: SubmissionKind;
  phase: Extract<RecorderPhase, { name: 'ready' }>;
  isCameraReady: boolean;
  delay: number;
  onChangeDelay: (seconds: number) => void;
  onStart: () => void;
}

export function ReadyControls(props: ReadyProps): ReactNode {
  const { kind, phase, isCameraReady, delay, onChangeDelay, onStart } = props;
  const styles = useStyles();
  return (
    <>
      <View style={styles.frame}>
        <Text variant="label" center style={styles.hint}>
          {isLift(kind)
            ? 'Whole body and every plate in here'
            : 'The scale and its readout in here'}
        </Text>
      </View>
      <Panel>
        {phase.lastTake === 'interrupted' && (
          <Notice
            role="alert"
            tone="caution"
            message="The take was interrupted, so it was discarded. No try was used."
          />
        )}
        {phase.lastTake === 'discarded' && (
          <Notice
            role="status"
            message="Take discarded. No try was used."
            action={phase.undo && { label: 'Undo', onPress: phase.undo }}
          />
        )}
        <Row gap="lg">
          <Field label="Start delay" style={styles.main}>
            <Segmented
              label="Start delay"
              options={DELAYS}
              value={delay}
              onChange={onChangeDelay}
            />
          </Field>
          <Touchable
            aria-label="Start recording"
            disabled={!isCameraReady}
            onPress={onStart}
            style={[styles.shutter, !isCameraReady && styles.waiting]}
          >
            <View style={styles.shutterLight} />
          </Touchable>
        </Row>
      </Panel>
    </>
  );
}

export function Countdown({
  endsAt,
  onCancel,
}: {
  endsAt: number;
  onCancel: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.middle}>
        <Panel>
          <PlatformClock text={String(Math.max(1, -useSecondsSince(endsAt)))} isClosing />
          <Text variant="subheading" center>
            Get in position
          </Text>
        </Panel>
      </View>
      <Button label="Cancel" variant="secondary" size="large" onPress={onCancel} />
    </>
  );
}

interface RecordingProps extends Pick<RecorderState, 'finish' | 'discard'> {
  kind: SubmissionKind;
  startedAt: number;
}

export function RecordingControls({ kind, startedAt, finish, discard }: RecordingProps): ReactNode {
  const styles = useStyles();
  const { min, max } = lengthLimitsSeconds(kind);
  const seconds = Math.min(max, useSecondsSince(startedAt));
  const isClosing = max - seconds <= CLOSING_SECONDS;
  // Even a lift needs a second, since a camera stopped at once writes no frame.
  const wait = Math.max(min, 1) - seconds;

  return (
    <>
      <Panel>
        <Column gap="xs">
          <Row spread>
            <Row>
              <View style={styles.onAir} />
              <Text variant="overline">Recording</Text>
            </Row>
            <Text variant="label" color="muted" tabular>{`Limit ${clock(max)}`}</Text>
          </Row>
          <PlatformClock text={clock(seconds)} isClosing={isClosing} />
          <ProgressLine
            value={seconds / max}
            label="Time used"
            tone={isClosing ? 'caution' : 'accent'}
          />
        </Column>
      </Panel>
      <View style={styles.middle} />
      <Panel>
        {!isLift(kind) && <RuleList rules={RULES_BY_KIND[kind]} />}
        <Row gap="lg">
          <Button label="Discard" variant="secondary" size="large" onPress={discard} />
          <Button
            label={wait > 0 && min > 0 ? `Finish in ${wait} s` : 'Finish'}
            size="large"
            disabled={wait > 0}
            onPress={finish}
            style={styles.main}
          />
        </Row>
      </Panel>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.scrim,
  },
  middle: { flex: 1, justifyContent: 'center' },
  main: { flex: 1 },
  clock: { ...typeScale.hero, fontSize: 104, lineHeight: 112 },
  frame: {
    flex: 1,
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.text,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: 38,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterLight: { flex: 1, borderRadius: 30, backgroundColor: platformLights['no-lift'] },
  waiting: { opacity: 0.4 },
  onAir: { width: 12, height: 12, borderRadius: 6, backgroundColor: platformLights['no-lift'] },
}));
