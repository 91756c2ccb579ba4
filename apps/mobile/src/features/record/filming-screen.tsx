import type { Claim, SubmissionKind } from '@vpr/shared/submissions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, IconButton, LoadingState, Notice, Screen, toast } from '@/components/ui';
import { useServerConfig } from '@/features/account/config';
import { useTriesLeft } from '@/features/submissions/waiting';
import { countTries } from '@/features/submissions/wording';
import { useTakes } from '@/features/uploads/take-store';
import { cameraPermissions } from '@/platform/camera';
import { haptics } from '@/platform/haptics';
import { notifier } from '@/platform/notifier';
import { CameraDenied, CameraMissing, OutOfTries, PhoneOnly } from './blocked-states';
import { Recorder } from './recorder/recorder';
import type { KeptTake } from './recorder/use-recorder';
import { useCameraAccess } from './use-camera-access';

interface FilmingScreenProps {
  title: string;
  kind: SubmissionKind;
  /** The form's claim, or null once the form has shown what is wrong with it. */
  readClaim: () => Claim | null;
  children: ReactNode;
}

function showKeptTake({ id, isInPhotos }: KeptTake): void {
  haptics.finish();
  if (isInPhotos) toast.success('Saved to your photos');
  router.replace(`/submissions/${id}`);
  // Asked now, when there is a verdict to hear of.
  void notifier.register();
}

function UndecidedTake(): ReactNode {
  const take = useTakes()?.find(({ stage }) => stage === 'undecided');
  if (!take) return null;
  return (
    <Notice
      tone="caution"
      message="A finished take is waiting for you to send or discard it."
      action={{ label: 'Open', onPress: () => router.push(`/submissions/${take.id}`) }}
    />
  );
}

/** The frame of Record PR and Weigh-in: whatever stops a take, or else the form and the camera. */
export function FilmingScreen({ title, kind, readClaim, children }: FilmingScreenProps): ReactNode {
  const left = useTriesLeft(kind);
  const mode = useServerConfig()?.mode;
  const isPhoneOnly = cameraPermissions.source === 'browser' && mode === 'production';
  const { access, askAgain } = useCameraAccess(left > 0 && !isPhoneOnly);
  const [claim, setClaim] = useState<Claim | null>(null);

  function obstacle(): ReactNode {
    if (isPhoneOnly) return <PhoneOnly />;
    if (left === 0) return <OutOfTries kind={kind} />;
    if (access === 'denied') return <CameraDenied askAgain={askAgain} />;
    if (access === 'missing') return <CameraMissing askAgain={askAgain} />;
    return access ? null : <LoadingState label="Asking for the camera" />;
  }

  function openCamera(): void {
    const ready = readClaim();
    if (ready) Keyboard.dismiss();
    else haptics.refuse();
    setClaim(ready);
  }

  const blocked = obstacle();
  return (
    <>
      <Screen
        title={title}
        subtitle={left > 0 ? `${countTries(left, kind)} left this month` : undefined}
        back="/"
        width="form"
        actions={
          <IconButton icon="book-outline" label="Rules" onPress={() => router.push('/rules')} />
        }
        footer={
          !blocked && (
            <Button label="Open camera" icon="videocam" size="large" onPress={openCamera} />
          )
        }
      >
        <UndecidedTake />
        {blocked ?? children}
      </Screen>
      {/* Apart from the form, so that nothing which blocks the next take can end this one. */}
      {claim && <Recorder claim={claim} onKept={showKeptTake} onClose={() => setClaim(null)} />}
    </>
  );
}
