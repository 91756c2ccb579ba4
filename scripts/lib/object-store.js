import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { freePort } from './free-port.js';

const START_MS = 60_000;
const KEYS = { accessKeyId: 'test', secretAccessKey: 'test' };

/**
 * Starts a throwaway SeaweedFS on loopback with one bucket, removed when this process ends.
 * The program is `weed` on the PATH, or the one that SEAWEED_BIN names.
 */
export async function startObjectStore() {
  const dir = mkdtempSync(join(tmpdir(), 'vpr-s3-'));
  const config = join(dir, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  writeFileSync(
    config,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const options = {
    dir,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 32,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    options[`${part}.port`] = await freePort();
    options[`${part}.port.grpc`] = await freePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(process.env.SEAWEED_BIN ?? 'weed', ['server', ...flags], {
    cwd: dir,
    stdio: 'ignore',
  });
  await once(weed, 'spawn').catch(() => {
    throw new Error('Install SeaweedFS (conda-forge has it), and set SEAWEED_BIN to its `weed`.');
  });

  const stop = () => {
    process.off('exit', stop);
    weed.kill('SIGKILL');
    rmSync(dir, { recursive: true, force: true, maxRetries: 5 });
  };
  process.on('exit', stop);

  const settings = {
    endpoint: `http://127.0.0.1:${options['s3.port']}`,
    region: 'us-east-1',
    bucket: 'vpr',
    ...KEYS,
  };
  await createBucket(settings);
  return { settings, stop };
}

async function createBucket({ endpoint, region, bucket }) {
  const client = new S3({ endpoint, region, credentials: KEYS, forcePathStyle: true });
  const giveUpAt = Date.now() + START_MS;
  for (;;) {
    try {
      return await client.createBucket({ Bucket: bucket });
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(200);
    }
  }
}
