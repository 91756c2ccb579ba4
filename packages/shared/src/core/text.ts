import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Room for the longest emoji sequences, but not for endless combining marks on one letter. */
const MAX_UNITS_PER_CHARACTER = 16;
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Counts what a person sees: a flag or a family emoji is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** False for NUL and lone surrogates, which PostgreSQL cannot hold. */
export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text);
}

interface TextRules {
  /** Starts each message, as in "Name can have 40 characters at most." */
  label: string;
  max: number;
  allowEmpty?: boolean;
}

/** Trimmed text that a person typed. */
export function visibleText({ label, max, allowEmpty = false }: TextRules): z.ZodString {
  const tooLong = `${label} can have ${max} characters at most.`;
  return z
    .string(`${label} must be text.`)
    .trim()
    .max(max * MAX_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .refine(isStorable, `${label} holds a character that cannot be saved.`)
    .refine((text) => allowEmpty || VISIBLE.test(text), `${label} cannot be blank.`)
    .refine((text) => countCharacters(text) <= max, tooLong);
}
