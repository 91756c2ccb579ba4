import { Module, type DynamicModule } from '@nestjs/common';
import { Clock } from './clock';
import { Db } from './database/db';
import { RateLimiter } from './rate-limits/rate-limiter';
import { Settings } from './settings';
import { Signer } from './signer';
import { Sweeps } from './sweeps';

/** Everything that differs between local mode, production and a test. */
export interface Surroundings {
  settings: Settings;
  db: Db;
  clock: Clock;
}

@Module({})
export class CoreModule {
  static within({ settings, db, clock }: Surroundings): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Db, useValue: db },
      { provide: Clock, useValue: clock },
      RateLimiter,
      Signer,
      Sweeps,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }
}
