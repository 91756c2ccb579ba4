import { z } from 'zod';
import { MAX_PLATES_PER_SIDE, type Load } from './load';
import { UNITS } from './units';

export const unitSchema = z.enum(UNITS);

export const loadSchema = z.object({
  unit: unitSchema,
  bar: z.number().positive().max(100),
  collars: z.number().min(0).max(25),
  perSide: z
    .array(z.number().positive().max(110))
    .max(MAX_PLATES_PER_SIDE, `A side holds at most ${MAX_PLATES_PER_SIDE} plates.`),
}) satisfies z.ZodType<Load>;
