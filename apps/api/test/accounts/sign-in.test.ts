import { DAY_MS, MINUTE_MS } from '@vpr/shared/core';
import { afterEach, describe, expect, it } from 'vitest';
import { createClient, ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const password = 'three white lights';
const enter = (intent, email, typed = password) =>
  server.visitor.post('/auth/email', { intent, email, password: typed });
const statusWith = async (token) =>
  (await createClient(server.url, token).get('/handles/anyone')).status;
const refresh = (refreshToken) => server.visitor.post('/auth/refresh', { refreshToken });

afterEach(() => void (server.clock.realOffsetMs = 0));

describe('email sign-in', () => {
  it.each([
    ['email', 'not an email', password],
    ['password', 'short@example.test', 'short'],
  ])('names the field when the %s is wrong', async (field, email, typed) => {
    expect(await enter('sign-up', email, typed)).toMatchObject({ status: 400, body: { field } });
  });

  it('signs in to the same account however the email is typed', async () => {
    const created = await ok(enter('sign-up', 'case@example.test'));
    const again = await ok(enter('sign-in', ' Case@Example.TEST '));
    expect(again.userId).toBe(created.userId);
    expect(await statusWith(again.token)).toBe(200);
  });

  it('makes one account when sign-ups race', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => enter('sign-up', 'race@example.test')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('answers a wrong password like an unknown email', async () => {
    await ok(enter('sign-up', 'known@example.test'));
    const wrong = await enter('sign-in', 'known@example.test', 'two red lights');
    const unknown = await enter('sign-in', 'unknown@example.test');
    expect(wrong.body).toMatchObject({ code: 'wrong_password', field: 'password' });
    expect(unknown.body).toEqual(wrong.body);
  });

  it('pauses an account after ten failures, even racing ones', async () => {
    const email = 'guess@example.test';
    await ok(enter('sign-up', email));
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => enter('sign-in', email, 'a wrong guess')),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await enter('sign-in', email)).status).toBe(429);

    server.clock.realOffsetMs = 16 * MINUTE_MS;
    expect((await enter('sign-in', email)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('refuses a missing, altered or misused token', async () => {
    const { token, refreshToken } = await server.account();
    expect(await statusWith(undefined)).toBe(401);
    expect(await statusWith(token.replace(/\.\d/, '.9'))).toBe(401);
    expect(await statusWith(refreshToken)).toBe(401);
    expect((await refresh(token)).status).toBe(401);
  });

  it('renews an expired token, again if the reply was lost', async () => {
    const { token, refreshToken } = await server.account();
    server.clock.realOffsetMs = 2 * DAY_MS;
    expect(await statusWith(token)).toBe(401);
    await ok(refresh(refreshToken));
    expect(await statusWith((await ok(refresh(refreshToken))).token)).toBe(200);
  });

  it('ends after 180 days without use', async () => {
    const { refreshToken } = await server.account();
    server.clock.realOffsetMs = 181 * DAY_MS;
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('ends both tokens on sign-out', async () => {
    const person = await server.account();
    await ok(person.post('/auth/sign-out'));
    expect(await statusWith(person.token)).toBe(401);
    expect((await refresh(person.refreshToken)).status).toBe(401);
  });
});

describe('the handle check', () => {
  it('finds a handle taken, except by its holder', async () => {
    const holder = await server.lifter({ handle: 'squatter' });
    const other = await server.account();
    expect(await ok(other.get('/handles/Squatter'))).toEqual({ available: false });
    expect(await ok(holder.get('/handles/squatter'))).toEqual({ available: true });
    expect((await other.get('/handles/no')).body.message).toMatch(/at least 3/);
  });
});

describe('every route', () => {
  it('names the limit of an oversized request', async () => {
    const { status, body } = await refresh('x'.repeat(1_100_000));
    expect([status, body.message]).toEqual([413, expect.stringContaining('1 MB')]);
  });

  it('is described by OpenAPI from its schemas', async () => {
    const { post } = (await ok(server.visitor.get('/openapi.json'))).paths['/auth/refresh'];
    expect(JSON.stringify(post.requestBody)).toContain('refreshToken');
    expect(JSON.stringify(post.responses['200'])).toContain('userId');
  });
});
