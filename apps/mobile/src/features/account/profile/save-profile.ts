import type { Profile } from '@vpr/shared/accounts';
import { submitWrite } from '@/api';
import { PROFILE_WRITE } from '../me';

export function profileOf({ handle, displayName, sexCategory, country, unit }: Profile): Profile {
  return { handle, displayName, sexCategory, country, unit };
}

export function saveProfile(profile: Profile): Promise<'sent' | 'queued'> {
  return submitWrite({
    kind: PROFILE_WRITE,
    label: 'Your profile',
    method: 'put',
    path: '/me/profile',
    body: profile,
    invalidates: [['me'], ['rankings']],
    editPath: '/settings/profile',
  });
}
