import { TIER_EMBLEMS } from '@vpr/shared/emblems';
import { describe, expect, test } from 'vitest';
import { palettes, plateColors } from './palette';

const TONES = ['accent', 'good', 'caution', 'danger', 'gold'] as const;
const INKS = ['text', 'muted', 'faint', ...TONES] as const;
const GROUNDS = ['page', 'card', 'raised'] as const;
const FILLS = ['control', 'pressed'] as const;

type Channels = number[];

function channels(hex: string): Channels {
  return hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);
}

function blend(wash: string, ground: string): Channels {
  const top = channels(wash);
  return channels(ground).map((value, index) => top[index] * top[3] + value * (1 - top[3]));
}

// WCAG 2.2's relative luminance and contrast ratio.
function luminance(color: Channels) {
  const [r, g, b] = color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink: string, ground: Channels) {
  const both = [luminance(channels(ink)) + 0.05, luminance(ground) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

function expectReadable(ink: string, ground: Channels, where: string) {
  expect.soft(contrast(ink, ground), where).toBeGreaterThanOrEqual(4.5);
}

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', channels('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast('#767676', channels('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(['dark', 'light'] as const)('%s', (scheme) => {
  const colors = palettes[scheme];
  const inks = [
    ...INKS.map((name) => [name, colors[name]]),
    ...Object.entries(TIER_EMBLEMS).map(([tier, emblem]) => [`tier ${tier}`, emblem[scheme]]),
  ];

  test('every text colour reads on every ground and fill', () => {
    for (const [name, ink] of inks) {
      for (const ground of [...GROUNDS, ...FILLS]) {
        expectReadable(ink, channels(colors[ground]), `${name} on ${ground}`);
      }
    }
  });

  test('every text colour reads on every wash, over every ground', () => {
    for (const [name, ink] of inks) {
      for (const tone of TONES) {
        for (const ground of GROUNDS) {
          const washed = blend(colors[`${tone}Wash`], colors[ground]);
          expectReadable(ink, washed, `${name} on the ${tone} wash over ${ground}`);
        }
      }
    }
  });

  test('labels read on solid tones and on the thumb of a segmented control', () => {
    for (const tone of TONES) expectReadable(colors.ink, channels(colors[tone]), `ink on ${tone}`);
    expectReadable(colors.text, channels(colors.thumb), 'text on thumb');
  });
});

test('the number on every plate reads', () => {
  for (const [name, { ink, fill }] of Object.entries(plateColors)) {
    expectReadable(ink, channels(fill), name);
  }
});
