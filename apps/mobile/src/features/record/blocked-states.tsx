import { MONTHLY_TRIES, REVIEW_TARGET_HOURS, type SubmissionKind } from '@vpr/shared/submissions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Column, confirm, EmptyState, Text } from '@/components/ui';
import { useMe } from '@/features/account/me';
import { RuleList } from '@/features/rules/rule-list';
import { countTries, formatMoment } from '@/features/submissions/wording';
import { cameraPermissions } from '@/platform/camera';

const { free, pro } = MONTHLY_TRIES;

const PRO_OFFERS = [
  `${pro.prTries} PR tries a month instead of ${free.prTries}`,
  `${pro.weighIns} weigh-ins a month instead of ${free.weighIns}`,
  `Verdicts within ${REVIEW_TARGET_HOURS.fast} hours instead of ${REVIEW_TARGET_HOURS.standard}`,
];

export function OutOfTries({ kind }: { kind: SubmissionKind }): ReactNode {
  const { user, quota } = useMe();
  return (
    <>
      <EmptyState
        icon="hourglass-outline"
        title={`${countTries(0, kind)} left`}
        message={`More arrive on ${formatMoment(quota.resetsAt)}. Takes waiting on this device count too.`}
      >
        <Button
          label="See your submissions"
          variant="plain"
          onPress={() => router.push('/submissions')}
        />
      </EmptyState>
      {!user.isPro && (
        <Card>
          <Column gap="lg">
            <Text heading={2} variant="heading">
              What Pro offers
            </Text>
            <RuleList rules={PRO_OFFERS} />
            <Text color="muted">Pro is not on sale yet.</Text>
          </Column>
        </Card>
      )}
    </>
  );
}

export function CameraDenied({ askAgain }: { askAgain: () => void }): ReactNode {
  async function openSettings(): Promise<void> {
    if (cameraPermissions.openSettings) return cameraPermissions.openSettings();
    const hasAllowed = await confirm({
      title: 'Allow the camera in your browser',
      message:
        'Select the icon beside the address, open the site’s settings, and set Camera to Allow.',
      confirmLabel: 'Check again',
    });
    if (hasAllowed) askAgain();
  }

  return (
    <EmptyState
      icon="videocam-off-outline"
      title="Camera access is off"
      message="A judge can verify only what is filmed in this app, so it needs your camera. Allow it in the settings."
      action={{ label: 'Open settings', onPress: () => void openSettings() }}
    />
  );
}

export function CameraMissing({ askAgain }: { askAgain: () => void }): ReactNode {
  return (
    <EmptyState
      icon="videocam-off-outline"
      title="No camera is available"
      message="Connect one, or close whatever is using it. A browser also needs an https address."
      action={{ label: 'Try again', onPress: askAgain }}
    />
  );
}

export function PhoneOnly(): ReactNode {
  return (
    <EmptyState
      icon="phone-portrait-outline"
      title="Film on your phone"
      message="A browser’s camera is easy to fake, so lifts and weigh-ins are filmed in the phone app. Sign in there with this account."
    />
  );
}
