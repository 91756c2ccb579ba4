import { isLift, type Claim, type SubmissionKind } from '@vpr/shared/submissions';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, ErrorState, IconButton, LoadingState, Row, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { claimTitle } from '@/features/submissions/wording';
import { cameraPermissions, Viewfinder, type Camcorder } from '@/platform/camera';
import { photoLibrary } from '@/platform/photo-library';
import { AlwaysDark, maxWidths, palettes, radius, space } from '@/theme';
import { Countdown, ReadyControls, RecordingControls } from './controls';
import { useRecorder, type KeptTake } from './use-recorder';

/** Asks now, because a prompt during a take would end it. Refusing either stops nothing. */
async function askForExtras(kind: SubmissionKind): Promise<{ withSound: boolean }> {
  const withSound = await cameraPermissions.requestMicrophone().catch(() => false);
  if (isLift(kind)) await photoLibrary.requestAccess().catch(() => false);
  return { withSound };
}

interface RecorderProps {
  claim: Claim;
  onKept: (take: KeptTake) => void;
  onClose: () => void;
}

export function Recorder({ claim, onKept, onClose }: RecorderProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { kind } = claim;
  const title = claimTitle(claim, useMe().user.unit);
  const insets = useSafeAreaInsets();
  const camcorder = useRef<Camcorder>(null);
  const { phase, start, cancelCountdown, finish, discard } = useRecorder(camcorder, claim, onKept);
  const [extras, setExtras] = useState<{ withSound: boolean }>();
  const [camera, setCamera] = useState<'opening' | 'ready' | { fault: string }>('opening');
  const [delay, setDelay] = useState(0);

  useEffect(() => void askForExtras(kind).then(setExtras), [kind]);

  function controls(): ReactNode {
    switch (phase.name) {
      case 'counting':
        return <Countdown endsAt={phase.endsAt} onCancel={cancelCountdown} />;
      case 'recording':
        return (
          <RecordingControls
            kind={kind}
            startedAt={phase.startedAt}
            finish={finish}
            discard={discard}
          />
        );
      case 'storing':
        return <LoadingState label="Saving the take" />;
      case 'not-stored':
        return (
          <Card>
            <ErrorState
              title="The take is not saved yet"
              message="Storage may be full. Free some space, then come back to this screen."
              onRetry={phase.retry}
            />
            <Button label="Discard take" variant="secondary" onPress={phase.discard} />
          </Card>
        );
      case 'ready':
        return typeof camera === 'object' ? (
          <Card>
            <ErrorState
              title="The camera did not start"
              message={camera.fault}
              onRetry={() => setCamera('opening')}
            />
          </Card>
        ) : (
          <ReadyControls
            kind={kind}
            phase={phase}
            isCameraReady={camera === 'ready'}
            delay={delay}
            onChangeDelay={setDelay}
            onStart={() => start(delay)}
          />
        );
    }
  }

  // The system's back button must not cost a take.
  const canLeave = phase.name === 'ready';
  return (
    <Modal aria-label="Camera" statusBarTranslucent onRequestClose={() => canLeave && onClose()}>
      <AlwaysDark>
        <View style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          {extras && typeof camera !== 'object' && (
            <Viewfinder
              ref={camcorder}
              withSound={extras.withSound}
              onReady={() => setCamera('ready')}
              onError={(fault) => setCamera({ fault })}
            />
          )}
          <View style={styles.controls}>
            {canLeave && (
              <Row style={styles.header}>
                <IconButton icon="close" label="Close camera" onPress={onClose} />
                <Text heading={1} variant="subheading" style={styles.title}>
                  {title}
                </Text>
                {extras?.withSound === false && (
                  <Text variant="label" color="muted">
                    No sound
                  </Text>
                )}
              </Row>
            )}
            {controls()}
          </View>
        </View>
      </AlwaysDark>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.page,
  },
  controls: {
    flex: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: maxWidths.form,
    gap: space.md,
    padding: space.md,
  },
  header: {
    padding: space.xs,
    paddingRight: space.lg,
    borderRadius: radius.round,
    backgroundColor: palettes.dark.scrim,
  },
  title: { flex: 1 },
});
