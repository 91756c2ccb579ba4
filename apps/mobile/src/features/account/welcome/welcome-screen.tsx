import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSession } from '@/api';
import { Button, Column, Notice, Screen, Text } from '@/components/ui';
import { Gate } from '@/features/shell/gate';
import { usePageTitle } from '@/platform/page-title';
import { space, useBreakpoints } from '@/theme';
import { EmailForm, type Intent } from './email-form';
import { Pitch } from './pitch';
import { SampleSignIn } from './sample-sign-in';

export function WelcomeScreen(): ReactNode {
  return (
    <Gate admits="visitor">
      <Welcome />
    </Gate>
  );
}

function Welcome(): ReactNode {
  const { wide } = useBreakpoints();
  const [intent, setIntent] = useState<Intent>();

  useEffect(() => {
    if (!intent || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIntent(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [intent]);

  return (
    <Screen width={wide ? 'dashboard' : 'form'}>
      <View style={wide ? styles.sideBySide : styles.stacked}>
        {(wide || !intent) && (
          <View style={wide ? styles.pitch : styles.pitchAbove}>
            <Pitch />
          </View>
        )}
        <View style={wide && styles.panel}>
          {intent ? (
            <EmailForm startAs={intent} onBack={() => setIntent(undefined)} />
          ) : (
            <WaysIn onChoose={setIntent} />
          )}
        </View>
      </View>
    </Screen>
  );
}

function WaysIn({ onChoose }: { onChoose: (intent: Intent) => void }): ReactNode {
  const { wide } = useBreakpoints();
  const expired = useSession((state) => state.ended === 'expired');
  usePageTitle('Welcome');
  return (
    <Column gap="lg">
      {wide && (
        <Column gap="xs">
          <Text heading={2} variant="title">
            Step on the platform
          </Text>
          <Text color="muted">Getting ranked is free, and so is the workout log.</Text>
        </Column>
      )}
      {expired && (
        <Notice
          title="You were signed out"
          message="Sign in again to carry on. Anything not yet sent is still on this device."
        />
      )}
      <Column gap="sm">
        <Button label="Get started" size="large" onPress={() => onChoose('sign-up')} />
        <Button
          label="Sign in"
          size="large"
          variant="secondary"
          onPress={() => onChoose('sign-in')}
        />
      </Column>
      <SampleSignIn />
    </Column>
  );
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1, justifyContent: 'space-between', gap: space.xl },
  pitchAbove: { flexGrow: 1, justifyContent: 'center', paddingTop: space.sm },
  sideBySide: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 2 * space.section },
  pitch: { flex: 3 },
  panel: { flex: 2 },
});
