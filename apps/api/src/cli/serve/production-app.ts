import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { Clock } from '../../core/clock';
import { openPostgres } from '../../core/database/postgres';
import { readSettings, type Environment, type Settings } from '../../core/settings';
import { Failure } from '../failure';
import { withApp, type AppWork } from '../with-app';

const databaseSchema = z.object({ DATABASE_URL: z.string() });

const productionSchema = databaseSchema.extend({
  VPR_PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  VPR_SECRET: z.string().min(32, 'needs at least 32 characters'),
  VPR_TRUSTED_PROXIES: z.string().optional(),
  VPR_S3_ENDPOINT: z.url(),
  VPR_S3_REGION: z.string().default('us-east-1'),
  VPR_S3_BUCKET: z.string(),
  VPR_S3_ACCESS_KEY_ID: z.string(),
  VPR_S3_SECRET_ACCESS_KEY: z.string(),
});

export function withProductionApp<Result>(work: AppWork<Result>): Promise<Result> {
  const given = readSettings(productionSchema, process.env);
  return withPostgres(given.DATABASE_URL, productionSettings(given, process.env), work);
}

/** For operator commands, which sign nothing and touch no file, and so need only the database. */
export function withProductionData<Result>(work: AppWork<Result>): Promise<Result> {
  const { DATABASE_URL } = readSettings(databaseSchema, process.env);
  const settings: Settings = {
    mode: 'production',
    publicUrl: null,
    secret: randomUUID(),
    media: { kind: 'folder', dir: join(tmpdir(), 'vpr-commands') },
    trustedProxies: [],
    env: {},
  };
  return withPostgres(DATABASE_URL, settings, work);
}

function productionSettings(given: z.output<typeof productionSchema>, env: Environment): Settings {
  return {
    mode: 'production',
    publicUrl: given.VPR_PUBLIC_URL,
    secret: given.VPR_SECRET,
    media: {
      kind: 's3',
      endpoint: given.VPR_S3_ENDPOINT,
      region: given.VPR_S3_REGION,
      bucket: given.VPR_S3_BUCKET,
      accessKeyId: given.VPR_S3_ACCESS_KEY_ID,
      secretAccessKey: given.VPR_S3_SECRET_ACCESS_KEY,
    },
    trustedProxies: given.VPR_TRUSTED_PROXIES?.split(',').map((proxy) => proxy.trim()) ?? [],
    env,
  };
}

async function withPostgres<Result>(
  url: string,
  settings: Settings,
  work: AppWork<Result>,
): Promise<Result> {
  const database = await openPostgres(url).catch((error: NodeJS.ErrnoException) => {
    throw new Failure(`Cannot open the database of DATABASE_URL: ${error.message || error.code}`);
  });
  return withApp(database, { settings, clock: new Clock() }, work);
}
