import { BRAND_EMBLEM, EMBLEM_SIDE, TIER_EMBLEMS } from '@vpr/shared/emblems';
import { TIER_LEVELS, type Tier } from '@vpr/shared/scoring';

const SIDE_PIXELS = 600;
const MARGIN = EMBLEM_SIDE / 4;

const fileOf = (tier?: Tier): string => (tier ? `tier-${tier}.png` : 'mark.png');

const EMBLEMS_BY_FILE = new Map<string, { path: string; dark: string }>([
  [fileOf(), { path: BRAND_EMBLEM, dark: '#D2F34B' }],
  ...TIER_LEVELS.map((tier) => [fileOf(tier), TIER_EMBLEMS[tier]] as const),
]);

const drawn = new Map<string, Buffer>();

/** What a link's preview shows: the tier's badge or, for an unranked lifter, the product's mark. */
export function previewImagePath(tier?: Tier): string {
  return `/previews/${fileOf(tier)}`;
}

/** A PNG, since the services that draw previews take no SVG. */
export async function previewImage(file: string): Promise<Buffer | undefined> {
  const emblem = EMBLEMS_BY_FILE.get(file);
  if (!emblem || drawn.has(file)) return drawn.get(file);

  const side = EMBLEM_SIDE + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PIXELS}" height="${SIDE_PIXELS}"
    viewBox="${-MARGIN} ${-MARGIN} ${side} ${side}">
    <path fill="${emblem.dark}" fill-rule="evenodd" d="${emblem.path}"/></svg>`;
  const { default: sharp } = await import('sharp');
  drawn.set(file, await sharp(Buffer.from(svg)).flatten().png().toBuffer());
  return drawn.get(file);
}
