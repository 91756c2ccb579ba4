import { EMBLEM_SIDE } from '@vpr/shared/emblems';
import { html, type Html } from './html';

/** Decoration, in the colour of the text around it. */
export function emblem(path: string, size: number): Html {
  const box = `0 0 ${EMBLEM_SIDE} ${EMBLEM_SIDE}`;
  return html`<svg width="${size}" height="${size}" viewBox="${box}" aria-hidden="true">
    <path fill="currentColor" fill-rule="evenodd" d="${path}" />
  </svg>`;
}
