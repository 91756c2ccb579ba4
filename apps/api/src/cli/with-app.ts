import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Surroundings } from '../core/core.module';
import type { OpenDatabase } from '../core/database/db';
import { createApp } from '../create-app';

export type AppWork<Result> = (app: NestFastifyApplication) => Promise<Result>;

/** Runs `work` on the app, then closes the app and its database. */
export async function withApp<Result>(
  database: OpenDatabase,
  surroundings: Omit<Surroundings, 'db'>,
  work: AppWork<Result>,
): Promise<Result> {
  let app: NestFastifyApplication | undefined;
  try {
    app = await createApp({ ...surroundings, db: database.db });
    return await work(app);
  } finally {
    await app?.close();
    await database.close();
  }
}
