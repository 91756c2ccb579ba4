import { z } from 'zod';
import { visibleText } from '../core';

export const BIO_MAX_LENGTH = 160;

export const pageSettingsSchema = z.object({
  visible: z.boolean(),
  bio: visibleText({ label: 'Bio', max: BIO_MAX_LENGTH, allowEmpty: true }),
});
export type PageSettings = z.infer<typeof pageSettingsSchema>;

export function pagePath(handle: string): string {
  return `/u/${handle}`;
}
