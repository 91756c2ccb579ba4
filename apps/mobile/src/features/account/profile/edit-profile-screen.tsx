import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@vpr/shared/accounts';
import { useEffect, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useQueuedWrites } from '@/api';
import { Button, goBack, Notice, Screen, toast } from '@/components/ui';
import { useLeaveGuard } from '@/features/shell/leave-guard';
import { showRefusal } from '../form-refusal';
import { PROFILE_WRITE, useMe } from '../me';
import { ProfileFields } from './profile-fields';
import { profileOf, saveProfile } from './save-profile';

export function EditProfileScreen(): ReactNode {
  const { user } = useMe();
  const refused = useQueuedWrites<Profile>(PROFILE_WRITE).findLast((write) => write.refusal);
  const form = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    // Fields that the lifter has not touched follow the server, or the edit that it refused.
    values: refused?.body ?? profileOf(user),
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  useLeaveGuard(isDirty && !isSubmitSuccessful);
  useEffect(() => {
    if (isSubmitSuccessful) goBack('/settings');
  }, [isSubmitSuccessful]);

  const submit = form.handleSubmit((profile) =>
    saveProfile(profile).then(
      (outcome) =>
        outcome === 'sent'
          ? toast.success('Profile saved')
          : toast.info('Saved here. It will be sent when the server answers.'),
      (error: unknown) => showRefusal(form, error),
    ),
  );

  return (
    <Screen
      title="Edit profile"
      back="/settings"
      width="form"
      banner={errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      footer={
        <Button label="Save" size="large" busy={isSubmitting} onPress={() => void submit()} />
      }
    >
      <ProfileFields control={form.control} user={user} />
    </Screen>
  );
}
