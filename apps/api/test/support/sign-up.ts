import { randomBytes } from 'node:crypto';
import { createClient, ok } from './client';

/** A new lifter on a server that runs in another process. */
export async function signUp(url) {
  const handle = `t_${randomBytes(6).toString('hex')}`;
  const credentials = {
    intent: 'sign-up',
    email: `${handle}@example.test`,
    password: 'a long password',
  };
  const { token } = await ok(createClient(url).post('/auth/email', credentials));
  const lifter = createClient(url, token);
  const profile = {
    handle,
    displayName: 'Test Lifter',
    sexCategory: 'male',
    country: 'NO',
    unit: 'kg',
  };
  await ok(lifter.put('/me/profile', profile));
  return lifter;
}
