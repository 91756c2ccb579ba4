import { Injectable } from '@nestjs/common';
import { handleSchema } from '@vpr/shared/accounts';
import { Db } from '../../core/database/db';
import type { Page } from '../../core/html/page';
import { StandingsService } from '../standings/standings.service';
import { lifterPage, NO_SUCH_PAGE } from './lifter-page';
import { findVisiblePage } from './pages.queries';

@Injectable()
export class PagesService {
  constructor(
    private readonly db: Db,
    private readonly standings: StandingsService,
  ) {}

  async pageOf(typedHandle: string, origin: string): Promise<Page> {
    const handle = handleSchema.safeParse(typedHandle).data;
    const owner = handle && (await findVisiblePage(this.db, handle));
    if (!owner) return NO_SUCH_PAGE;
    return lifterPage({ owner, origin, ...(await this.standings.of(owner)) });
  }
}
