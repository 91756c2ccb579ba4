export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  huge: 48,
} as const;

export const radius = { tag: 6, control: 10, card: 14, sheet: 20, round: 999 } as const;

/** Milliseconds. */
export const motion = { press: 90, change: 140, enter: 200, slow: 280 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Window widths from which the side rail replaces the tabs, and sections pair up. */
export const breakpoints = { wide: 840, desk: 1180 } as const;

export const maxWidths = { form: 560, list: 720, dashboard: 1040, full: '100%' } as const;
export type MaxWidth = keyof typeof maxWidths;

export const RAIL_WIDTH = 248;
