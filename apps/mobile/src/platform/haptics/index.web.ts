import type { Haptics } from './types';

const still = (): void => undefined;

export const haptics: Haptics = {
  select: still,
  tap: still,
  success: still,
  finish: still,
  warn: still,
  refuse: still,
};
