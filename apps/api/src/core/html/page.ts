import { BRAND_EMBLEM } from '@vpr/shared/emblems';
import type { FastifyReply } from 'fastify';
import { BASE_STYLE } from './base-style';
import { emblem } from './emblem';
import { html, Html } from './html';

export const PRODUCT_NAME = 'Verified Powerlifting';

/** No script runs on these pages, whatever ends up in one. */
const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self'; " +
  "form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

export interface Page {
  title: string;
  body: Html;
  status?: number;
  head?: Html;
  /** Added to the base style. It is not escaped, so it must hold nothing that a user typed. */
  style?: string;
}

function documentOf({ title, head, style = '', body }: Page): Html {
  const stylesheet = new Html(`<style>${BASE_STYLE}${style}</style>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${PRODUCT_NAME}</title>
        <link rel="icon" href="/app/favicon.ico" />
        ${head} ${stylesheet}
      </head>
      <body>
        <header>
          <a class="brand" href="/app/">${emblem(BRAND_EMBLEM, 32)}<b>${PRODUCT_NAME}</b></a>
        </header>
        <main>${body}</main>
      </body>
    </html>`;
}

/** Sends a whole page in the app's style. No cache keeps it, so hiding one takes effect at once. */
export function sendPage(reply: FastifyReply, page: Page): void {
  void reply
    .status(page.status ?? 200)
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': CONTENT_POLICY,
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    })
    .send(documentOf(page).markup);
}
