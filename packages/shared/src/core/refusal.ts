import { z } from 'zod';

/** The body of every 4xx. `message` is fit to show; `field` names the input to show it beside. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
