import type { Profile } from '@vpr/shared/accounts';
import type { PageSettings } from '@vpr/shared/pages';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../core/database/db';
import { statement } from '../../core/database/statement';
import { profilePages } from './pages.tables';

export interface PageOwner extends Profile {
  id: string;
  isSample: boolean;
  bio: string;
}

const visibleOwner = statement<{ handle: string }, PageOwner>(
  'visible-page',
  (value) => sql`
    select l.id, l.handle, l.display_name as "displayName", l.sex_category as "sexCategory",
      l.country, l.unit, l.is_sample as "isSample", p.bio
    from lifters l join profile_pages p on p.user_id = l.id
    where l.handle = ${value('handle')} and p.visible`,
);

/** Undefined alike for a hidden page and an unknown handle. */
export async function findVisiblePage(db: Db, handle: string): Promise<PageOwner | undefined> {
  return (await visibleOwner(db, { handle }))[0];
}

export async function selectPageSettings(db: Db, userId: string): Promise<PageSettings> {
  const [settings] = await db
    .select({ visible: profilePages.visible, bio: profilePages.bio })
    .from(profilePages)
    .where(eq(profilePages.userId, userId));
  return settings ?? { visible: false, bio: '' };
}

export async function savePageSettings(
  db: Db,
  userId: string,
  settings: PageSettings,
): Promise<void> {
  await db
    .insert(profilePages)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: profilePages.userId, set: settings });
}
