import { z } from 'zod';

export type MediaSettings =
  | { kind: 'folder'; dir: string }
  | {
      kind: 's3';
      endpoint: string;
      region: string;
      bucket: string;
      accessKeyId: string;
      secretAccessKey: string;
    };

export type Environment = Record<string, string | undefined>;

export abstract class Settings {
  /** Stand-ins, sample accounts and browser takes exist in local mode only. */
  abstract readonly mode: 'local' | 'production';
  /** Where people reach the server. Local mode has none and follows each request's host. */
  abstract readonly publicUrl: string | null;
  abstract readonly secret: string;
  abstract readonly media: MediaSettings;
  /** Addresses or ranges whose forwarded client address is believed. */
  abstract readonly trustedProxies: string[];
  /** For a module's own optional settings, which it reads with `readSettings`. */
  abstract readonly env: Environment;
}

export class SettingsError extends Error {}

/** Reads settings from the environment, and names every missing or wrong one at once. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['These settings need attention:', ...lines].join('\n'));
}
