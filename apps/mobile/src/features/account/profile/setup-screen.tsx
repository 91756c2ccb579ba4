import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@vpr/shared/accounts';
import type { PageSettings } from '@vpr/shared/pages';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { api, queryClient } from '@/api';
import { Button, Card, Notice, Screen, Switch } from '@/components/ui';
import { Gate } from '@/features/shell/gate';
import { showRefusal } from '../form-refusal';
import { accountQuery } from '../me';
import { signOut } from '../sign-out';
import { guessFromLocale } from './countries';
import { ProfileFields } from './profile-fields';

export function SetupScreen(): ReactNode {
  return (
    <Gate admits="newcomer">
      <Setup />
    </Gate>
  );
}

/** Never queued: nothing else works until the server has granted the handle. */
async function createProfile(profile: Profile, isPublic: boolean): Promise<void> {
  await api.put('/me/profile', profile);
  if (isPublic) await api.put('/me/page', { visible: true, bio: '' } satisfies PageSettings);
  await queryClient.fetchQuery(accountQuery);
}

function Setup(): ReactNode {
  const form = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    defaultValues: { handle: '', displayName: '', ...guessFromLocale() },
  });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [isPublic, setPublic] = useState(false);

  const submit = form.handleSubmit((profile) =>
    createProfile(profile, isPublic).catch((error: unknown) => showRefusal(form, error)),
  );

  return (
    <Screen
      title="Set up your profile"
      subtitle="This is how you appear on the rankings."
      width="form"
      actions={
        <Button label="Sign out" variant="plain" size="small" onPress={() => void signOut()} />
      }
      banner={errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      footer={
        <Button label="Continue" size="large" busy={isSubmitting} onPress={() => void submit()} />
      }
    >
      <ProfileFields control={form.control} />
      <Card>
        <Switch
          label="Public page"
          hint="Lets anyone on the web see your score and verified lifts. You are ranked either way."
          value={isPublic}
          onChange={setPublic}
        />
      </Card>
    </Screen>
  );
}
