import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, SERVER_TIME_HEADER } from '@vpr/shared/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createClient, ok } from '../support/client';
import { runVpr, startVpr } from '../support/vpr-process';

const scratch = mkdtempSync(join(tmpdir(), 'vpr-cli-'));
const data = ['--data', join(scratch, 'data')];
const startLocal = () => startVpr(['local', ...data, '--port', '0', '--empty']);
let server;
let token;

const lifter = () => createClient(server.url, token);
const role = async () => (await ok(lifter().get('/me'))).user.role;

async function daysAhead() {
  const { headers } = await lifter().get('/health');
  return Math.round((Date.parse(headers.get(SERVER_TIME_HEADER)) - Date.now()) / DAY_MS);
}

beforeAll(async () => {
  server = await startLocal();
  const account = { intent: 'sign-up', email: 'cli@example.test', password: 'three white lights' };
  ({ token } = await ok(lifter().post('/auth/email', account)));
  const profile = { displayName: 'Test', sexCategory: 'female', country: 'NO', unit: 'kg' };
  await ok(lifter().put('/me/profile', { ...profile, handle: 'cli_lifter' }));
});

afterAll(async () => {
  await server.stop();
  rmSync(scratch, { recursive: true, force: true });
});

describe('vpr local', () => {
  it('refuses a second process on its folder, also while it is suspended', async () => {
    process.kill(server.pid, 'SIGSTOP');
    const second = await runVpr(['local', ...data, '--port', '0']);
    process.kill(server.pid, 'SIGCONT');
    expect(second.code).toBe(1);
    expect(second.stderr).toContain(`in use by another vpr (process ${server.pid})`);
  });

  it('names a port that is in use', async () => {
    const { port } = new URL(server.url);
    const other = await runVpr(['local', '--data', join(scratch, 'other'), '--port', port]);
    expect(other.code).toBe(1);
    expect(other.stderr).toContain(`Port ${port} is in use`);
  });

  it('refuses a command that names no lifter, no days or no data', async () => {
    const [nobody, backwards, nowhere] = await Promise.all([
      runVpr(['judge', 'grant', 'nobody', ...data]),
      runVpr(['clock', 'yesterday', ...data]),
      runVpr(['clock', '+1', '--data', join(scratch, 'missing')]),
    ]);
    expect(nobody).toMatchObject({ code: 1, stderr: 'No lifter has the handle "nobody".\n' });
    expect(backwards).toMatchObject({ code: 1, stderr: expect.stringContaining('vpr clock +91') });
    expect(nowhere).toMatchObject({ code: 1, stderr: expect.stringContaining('holds no data') });
  });

  it('takes commands while running and after a kill, and keeps their effects', async () => {
    await runVpr(['judge', 'grant', '@CLI_Lifter', ...data]);
    await runVpr(['clock', '+91', ...data]);
    expect([await role(), await daysAhead()]).toEqual(['judge', 91]);

    await server.stop('SIGKILL');
    const revoked = await runVpr(['judge', 'revoke', 'cli_lifter', ...data]);
    expect(revoked.stdout).toBe('@cli_lifter is no longer a judge.\n');

    server = await startLocal();
    expect([await role(), await daysAhead()]).toEqual(['lifter', 91]);
  });
});
