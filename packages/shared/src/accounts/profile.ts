import { z } from 'zod';
import { visibleText } from '../core';
import { isCountry } from './countries';

export const SEX_CATEGORIES = ['male', 'female'] as const;
export type SexCategory = (typeof SEX_CATEGORIES)[number];
export const sexCategorySchema = z.enum(SEX_CATEGORIES, 'Choose the male or female category.');

export const ROLES = ['lifter', 'judge'] as const;
export type Role = (typeof ROLES)[number];
export const roleSchema = z.enum(ROLES);

export const DEFAULT_WEEKLY_GOAL = 3;

/** People type handles with a capital or a leading @; both mean the same handle. */
export function normaliseHandle(typed: string): string {
  return typed.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = z
  .string('Enter a handle.')
  .overwrite(normaliseHandle)
  .min(3, 'A handle has at least 3 characters.')
  .max(20, 'A handle has 20 characters at most.')
  .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and underscores.');

export const countrySchema = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .refine(isCountry, 'Choose a country from the list.');

export const profileSchema = z.object({
  handle: handleSchema,
  displayName: visibleText({ label: 'Your name', max: 40 }),
  sexCategory: sexCategorySchema,
  country: countrySchema,
  unit: z.enum(['kg', 'lb'], 'Choose kg or lb.'),
});
export type Profile = z.infer<typeof profileSchema>;
