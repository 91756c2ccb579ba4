import type { Unit } from '@vpr/shared/weights';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { errorMessage } from '@/api';
import {
  Card,
  confirm,
  ListRow,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
  toast,
} from '@/components/ui';
import { WatchRow } from '@/features/watch/watch-row';
import { useServerConfig } from './config';
import { useMe } from './me';
import { profileOf, saveProfile } from './profile/save-profile';
import { UnitField } from './profile/unit-field';
import { signOut } from './sign-out';

async function askToSignOut(): Promise<void> {
  const confirmed = await confirm({
    title: 'Sign out?',
    message: 'Anything not yet sent stays on this device until you sign in again.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (confirmed) await signOut();
}

export function SettingsScreen(): ReactNode {
  const { user } = useMe();
  const isLocal = useServerConfig()?.mode === 'local';

  const changeUnit = (unit: Unit): void => {
    if (unit === user.unit) return;
    saveProfile({ ...profileOf(user), unit }).catch((error) => toast.error(errorMessage(error)));
  };

  return (
    <Screen title="Settings" back="/profile" width="form">
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Edit profile"
          subtitle={`${user.displayName} · @${user.handle}`}
          onPress={() => router.push('/settings/profile')}
        />
        {user.email && <ListRow icon="mail-outline" title="Email" subtitle={user.email} />}
      </RowGroup>

      <SectionHeader title="Lifting" />
      <Card>
        <UnitField value={user.unit} onChange={changeUnit} />
      </Card>
      <RowGroup>
        <WatchRow />
      </RowGroup>

      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title="Sign out"
          trailing={null}
          onPress={() => void askToSignOut()}
        />
      </RowGroup>
      <Text variant="small" color="faint" center>
        Version {Constants.expoConfig?.version}
        {isLocal && ' · local mode'}
      </Text>
    </Screen>
  );
}
