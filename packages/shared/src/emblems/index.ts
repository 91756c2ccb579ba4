import type { Tier } from '../scoring/tiers';

/** Every emblem is one even-odd path on a square of this side, drawn alike by the app and the server. */
export const EMBLEM_SIDE = 24;

export interface TierEmblem {
  path: string;
  /** Its colour on a dark ground and on a light one. The outline alone tells the tiers apart. */
  dark: string;
  light: string;
}

export const TIER_EMBLEMS: Record<Tier, TierEmblem> = {
  // A plate.
  1: {
    path: 'M12 2.5a9.5 9.5 0 1 0 0 19 9.5 9.5 0 0 0 0-19zm0 4.5a5 5 0 1 1 0 10 5 5 0 0 1 0-10zm0 2.4a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2z',
    dark: '#ABABB5',
    light: '#5A5A64',
  },
  // A dumbbell on a tile.
  2: {
    path: 'M7 2.5h10a4.5 4.5 0 0 1 4.5 4.5v10a4.5 4.5 0 0 1-4.5 4.5H7A4.5 4.5 0 0 1 2.5 17V7A4.5 4.5 0 0 1 7 2.5zM6.6 8v2H5v4h1.6v2h2.8v-3h5.2v3h2.8v-2H19v-4h-1.6V8h-2.8v3H9.4V8z',
    dark: '#62B5F7',
    light: '#14609F',
  },
  // A warning sign.
  3: {
    path: 'M10.27 2.8a2 2 0 0 1 3.46 0l9.1 15.9a2 2 0 0 1-1.73 3H2.9a2 2 0 0 1-1.73-3zM10.5 8l.5 7h2l.5-7zm1.5 8.3a1.45 1.45 0 1 0 0 2.9 1.45 1.45 0 0 0 0-2.9z',
    dark: '#F79B45',
    light: '#9A4506',
  },
  // A bolt on a shield.
  4: {
    path: 'M12 1l9.5 3.2v7.3c0 5.3-3.7 9.4-9.5 11.5-5.8-2.1-9.5-6.2-9.5-11.5V4.2zm1.7 4.2L7.3 13h3.9l-.9 5.6 6.4-7.8h-3.9z',
    dark: '#FA7178',
    light: '#B3242C',
  },
  // An eye in a burst.
  5: {
    path: 'M12 0l2.6 4.1 4.5-1.8-.4 4.8 4.7 1.2-3.1 3.7 3.1 3.7-4.7 1.2.4 4.8-4.5-1.8L12 24l-2.6-4.1-4.5 1.8.4-4.8-4.7-1.2L3.7 12 .6 8.3l4.7-1.2-.4-4.8 4.5 1.8zM6 12q6 7.6 12 0-6-7.6-12 0zm6-2.1a2.1 2.1 0 1 0 0 4.2 2.1 2.1 0 0 0 0-4.2z',
    dark: '#C495FA',
    light: '#7232C2',
  },
  // A visitor.
  6: {
    path: 'M12 1C6.4 1 2.4 4.8 2.4 10c0 6.2 6.5 13 9.6 13s9.6-6.8 9.6-13c0-5.2-4-9-9.6-9zM5 10.2c3.6 0 5.7 2.2 5.7 5.4-3.6 0-5.7-2.2-5.7-5.4zm14 0c0 3.2-2.1 5.4-5.7 5.4 0-3.2 2.1-5.4 5.7-5.4z',
    dark: '#45E0B8',
    light: '#066B55',
  },
  // A crown that has slipped like its name.
  7: {
    path: 'M1 4.5l5.8 4.7L11.5 2l4.7 7.2L22 4.5l-1.2 7H2.2zM4.6 12.7H23l-.7 3.8h-17zM1.8 17.7h16.7l-.6 3.8H2.4zM0 13.6h3v2H0zm20.2 5H24v2h-3.8z',
    dark: '#FB85D0',
    light: '#AD1A78',
  },
};

/** An open ring, for a lifter with no tier. */
export const UNRANKED_EMBLEM =
  'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 1.8a7.2 7.2 0 1 1 0 14.4 7.2 7.2 0 0 1 0-14.4zM8.5 11.1h7v1.8h-7z';

/** The product's mark: a barbell whose bar is a tick. */
export const BRAND_EMBLEM =
  'M0 9.5a1 1 0 0 1 2 0v5a1 1 0 0 1-2 0zm2.7-3a1.5 1.5 0 0 1 3 0v11a1.5 1.5 0 0 1-3 0zm15.6 0a1.5 1.5 0 0 1 3 0v11a1.5 1.5 0 0 1-3 0zm3.7 3a1 1 0 0 1 2 0v5a1 1 0 0 1-2 0zM7.2 13.1a1.2 1.2 0 0 1 1.7-1.7l1.85 1.85 4.2-5.25a1.2 1.2 0 0 1 1.88 1.5l-5.04 6.3a1.2 1.2 0 0 1-1.79.1z';
