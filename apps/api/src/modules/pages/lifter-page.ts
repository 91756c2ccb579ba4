import { countryName } from '@vpr/shared/accounts';
import { TIER_EMBLEMS, UNRANKED_EMBLEM } from '@vpr/shared/emblems';
import type { Records, RecordView } from '@vpr/shared/me';
import { pagePath } from '@vpr/shared/pages';
import { CATEGORY_LABELS, formatCount, formatRank } from '@vpr/shared/rankings';
import { formatScore, tierInfo, type Standing } from '@vpr/shared/scoring';
import { KIND_LABELS, LIFTS, RECORD_DAYS, type Lift } from '@vpr/shared/submissions';
import { fromKg, type Unit } from '@vpr/shared/weights';
import { emblem } from '../../core/html/emblem';
import { html, type Html } from '../../core/html/html';
import { PRODUCT_NAME, type Page } from '../../core/html/page';
import { LIFTER_PAGE_STYLE } from './lifter-page.style';
import type { PageOwner } from './pages.queries';
import { previewImagePath } from './preview-image';

export interface LifterPageFacts {
  owner: PageOwner;
  standing: Standing | null;
  records: Pick<Records, Lift>;
  origin: string;
}

/** The answer for a hidden page and an unknown handle alike. */
export const NO_SUCH_PAGE: Page = {
  status: 404,
  title: 'No page here',
  body: html`<h1>No page here</h1>
    <p class="muted">Check the handle in the address. Lifters choose whether to have a page.</p>
    <a class="button" href="/app/">Open the app</a>`,
};

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const day = (iso: string): Html =>
  html`<time datetime="${iso}">${dayFormat.format(new Date(iso))}</time>`;

export function lifterPage(facts: LifterPageFacts): Page {
  const { owner, standing, records } = facts;
  const title = `${owner.displayName} (@${owner.handle})`;
  const country = countryName(owner.country);
  const board = `rankings?scope=country&country=${owner.country}&sex=${owner.sexCategory}`;

  const body = html`<section>
      <h1><bdi>${owner.displayName}</bdi></h1>
      <p class="muted">
        @${owner.handle} · ${country} · ${CATEGORY_LABELS[owner.sexCategory]}
        ${owner.isSample && '· Sample data'}
      </p>
      ${owner.bio && html`<p class="bio" dir="auto">${owner.bio}</p>`}
    </section>
    <section class="cards">
      ${standing ? ranked(standing, country) : UNRANKED}
      <ul class="card lifts">
        ${LIFTS.map((lift) => liftLine(lift, records[lift], owner.unit))}
      </ul>
    </section>
    <p class="muted small">
      Each lift is filmed in the app and passed by a human judge. It counts for ${RECORD_DAYS} days.
    </p>
    <nav class="links">
      <a class="button" href="/app/${board}">See the rankings</a>
      <a class="button quiet" href="vpr://${board}">Open in the phone app</a>
    </nav>`;

  return { title, body, head: previewTags(title, facts), style: LIFTER_PAGE_STYLE };
}

const UNRANKED = html`<div class="card strength">
  <div>
    <h2 class="overline">Strength score</h2>
    <p class="figure">Unranked</p>
  </div>
  <span class="muted">${emblem(UNRANKED_EMBLEM, 52)}</span>
</div>`;

function ranked(standing: Standing, country: string): Html {
  const { name, spokenName } = tierInfo(standing.tier);
  const { path, dark, light } = TIER_EMBLEMS[standing.tier];
  return html`<div class="card strength">
      <div>
        <h2 class="overline">Strength score</h2>
        <p class="figure score">${formatScore(standing.score)}</p>
      </div>
      <b
        class="tier"
        role="img"
        aria-label="${spokenName}"
        style="--on-dark: ${dark}; --on-light: ${light}"
      >
        ${emblem(path, 52)}${name}
      </b>
    </div>
    ${rankCard(country, standing.countryRank, standing.countryTotal)}
    ${rankCard('World', standing.worldRank, standing.worldTotal)}`;
}

function rankCard(board: string, rank: number, total: number): Html {
  return html`<div class="card">
    <h2 class="overline">${board}</h2>
    <p class="figure">${formatRank(rank)} <small>of ${formatCount(total)}</small></p>
  </div>`;
}

function liftLine(lift: Lift, record: RecordView | null, unit: Unit): Html {
  const current = record?.lapsed === false && record;
  const lapse = record ? html`Lapsed ${day(record.expiresAt)}` : 'Not verified yet';
  return html`<li>
    <div>
      <b>${KIND_LABELS[lift]}</b>
      <p class="muted small">${current ? html`Verified ${day(current.verifiedAt)}` : lapse}</p>
    </div>
    ${current && html`<p class="figure">${fromKg(current.kg, unit)} <small>${unit}</small></p>`}
  </li>`;
}

function previewTags(title: string, { owner, standing, origin }: LifterPageFacts): Html {
  const url = origin + pagePath(owner.handle);
  const description = standing
    ? `Score ${formatScore(standing.score)}, tier ${tierInfo(standing.tier).name}. ` +
      `${formatRank(standing.countryRank)} in ${countryName(owner.country)} and ` +
      `${formatRank(standing.worldRank)} in the world, on lifts passed by a judge.`
    : `Unranked on ${PRODUCT_NAME}.`;
  const openGraph = {
    type: 'profile',
    site_name: PRODUCT_NAME,
    title,
    description,
    url,
    image: origin + previewImagePath(standing?.tier),
  };
  return html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary" />
    ${Object.entries(openGraph).map(
      ([name, content]) => html`<meta property="og:${name}" content="${content}" />`,
    )}`;
}
