import { randomBytes } from 'node:crypto';
import type { Profile, Session } from '../../packages/shared/src/accounts';
import type { LocalServer } from './server';

export const PASSWORD = 'chalk and patience';

export function uniqueName(prefix: string): string {
  return `${prefix}_${randomBytes(4).toString('hex')}`;
}

/** An account on a server, and its way to the API. */
export class Person {
  readonly email = `${uniqueName('test')}@example.com`;
  session!: Session;

  constructor(
    readonly server: LocalServer,
    readonly profile: Profile,
  ) {}

  get id(): string {
    return this.session.userId;
  }

  get handle(): string {
    return this.profile.handle;
  }

  /** Begins a new session, as another device would. */
  async authenticate(intent: 'sign-up' | 'sign-in' = 'sign-in'): Promise<Session> {
    const body = { intent, email: this.email, password: PASSWORD };
    return readReply(await this.fetch('POST', '/auth/email', body));
  }

  /** Calls the API as this person and returns the reply's body. A refusal throws. */
  async call<T = unknown>(method: string, path: string, body?: unknown): Promise<T> {
    return readReply(await this.fetch(method, path, body, this.session.token));
  }

  private fetch(method: string, path: string, body: unknown, token?: string): Promise<Response> {
    return fetch(this.server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  }
}

async function readReply<T>(response: Response): Promise<T> {
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as T;
}

/** Signed up, with profile setup still to do. */
export async function createAccount(
  server: LocalServer,
  profile: Partial<Profile> = {},
): Promise<Person> {
  const person = new Person(server, {
    handle: uniqueName('lifter'),
    displayName: 'Test Lifter',
    sexCategory: 'male',
    country: 'US',
    unit: 'kg',
    ...profile,
  });
  person.session = await person.authenticate('sign-up');
  return person;
}

export async function createLifter(
  server: LocalServer,
  profile: Partial<Profile> = {},
): Promise<Person> {
  const lifter = await createAccount(server, profile);
  await lifter.call('PUT', '/me/profile', lifter.profile);
  return lifter;
}

export async function createJudge(
  server: LocalServer,
  profile: Partial<Profile> = {},
): Promise<Person> {
  const judge = await createLifter(server, {
    handle: uniqueName('judge'),
    displayName: 'Test Judge',
    ...profile,
  });
  await server.command('judge', 'grant', judge.handle);
  return judge;
}
