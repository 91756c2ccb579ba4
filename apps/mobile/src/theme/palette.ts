const dark = {
  page: '#000000',
  card: '#0F0F13',
  raised: '#16161A',
  control: '#1E1E24',
  pressed: '#2A2A32',
  thumb: '#3A3A46',
  line: '#22222A',
  lineStrong: '#3A3A46',
  scrim: '#000000B8',

  text: '#F5F5F7',
  muted: '#B4B4BE',
  faint: '#9B9BA6',

  accent: '#D2F34B',
  good: '#63CC5A',
  caution: '#E8913C',
  danger: '#F4757C',
  gold: '#F5C445',
  /** Text on a solid fill of any of the five colours above. */
  ink: '#12180A',

  accentWash: '#D2F34B24',
  goodWash: '#63CC5A24',
  cautionWash: '#E8913C24',
  dangerWash: '#F4757C24',
  goldWash: '#F5C44524',
};

export type Palette = Readonly<typeof dark>;
export type ColorName = keyof Palette;
export type Scheme = 'dark' | 'light';

/** A colour with a meaning. Each has a translucent wash, for the ground behind it. */
export type Tone = 'accent' | 'good' | 'caution' | 'danger' | 'gold';

const light: Palette = {
  page: '#F4F4F6',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  control: '#E9E9EE',
  pressed: '#E0E0E7',
  thumb: '#FFFFFF',
  line: '#E0E0E7',
  lineStrong: '#C4C4CE',
  scrim: '#00000066',

  text: '#111114',
  muted: '#50505A',
  faint: '#62626D',

  accent: '#4C6608',
  good: '#2A6B1E',
  caution: '#9A4506',
  danger: '#B3242C',
  gold: '#755A00',
  ink: '#FFFFFF',

  accentWash: '#A3D11E38',
  goodWash: '#2A6B1E1A',
  cautionWash: '#D9700F1F',
  dangerWash: '#B3242C1A',
  goldWash: '#F5C44538',
};

export const palettes: Record<Scheme, Palette> = { dark, light };

// Equipment has the same colours in any light.

export const platformLights = {
  board: '#1E1E24',
  waiting: '#3A3A46',
  good: '#FFFFFF',
  'no-lift': '#FF4D55',
} as const;

export const plateColors = {
  red: { fill: '#D92D36', ink: '#FFFFFF' },
  blue: { fill: '#2468DB', ink: '#FFFFFF' },
  yellow: { fill: '#F7C92E', ink: '#111114' },
  green: { fill: '#15833F', ink: '#FFFFFF' },
  white: { fill: '#F5F5F7', ink: '#111114' },
  black: { fill: '#34343E', ink: '#FFFFFF' },
  chrome: { fill: '#B9BCC6', ink: '#111114' },
} as const;

export const steel = { shaft: '#7C7F8A', sleeve: '#9EA1AC', edge: '#80808066' } as const;
