import { expect, it } from 'vitest';
import { commandFor, SHORTCUT_GROUPS } from './shortcuts';

const commandOf = (key, held = {}) => commandFor({ key, ...held })?.command;

it('gives each key one meaning', () => {
  const keys = SHORTCUT_GROUPS.flatMap(({ shortcuts }) => shortcuts.flatMap(({ keys }) => keys));
  expect(new Set(keys).size).toBe(keys.length);
});

it("ignores Caps Lock, and leaves the browser's combinations alone", () => {
  expect(commandOf('A')).toBe('approve');
  expect(commandOf('a', { ctrlKey: true })).toBeUndefined();
  expect(commandOf('ArrowLeft', { shiftKey: true })).toBe('pan');
});

it('repeats a held step, but never a held verdict', () => {
  expect(commandOf('ArrowRight', { repeat: true })).toBe('step');
  expect(commandOf('Enter', { repeat: true })).toBeUndefined();
});
