import { describe, expect, it } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { rankedLifter } from './support';

const server = useServer();
const visit = (handle) => server.visitor.get(`/u/${handle}`);
const textOf = (page) =>
  page.body
    .replace(/^.*<main>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

describe('the public page', () => {
  it('answers alike for hidden, unknown and impossible handles', async () => {
    const never = await rankedLifter(server, { sexCategory: 'female' });
    const hidden = await server.lifter();
    await ok(hidden.put('/me/page', { visible: true, bio: 'Hello' }));
    await ok(hidden.put('/me/page', { visible: false, bio: 'Hello' }));

    const unknown = await visit('nobody_at_all');
    expect(unknown.status).toBe(404);
    for (const handle of [never.handle, hidden.handle, '%00', '%3Cb%3E']) {
      expect(await visit(handle)).toMatchObject({ status: 404, body: unknown.body });
    }
    expect(await ok(hidden.get('/me/page'))).toEqual({ visible: false, bio: 'Hello' });
    expect((await ok(never.get('/rankings'))).me).toMatchObject({ rank: 1, hasPage: false });
  });

  it('shows the strength and nothing private, until a lapse', async () => {
    const lifter = await rankedLifter(server, { handle: 'shown' }, { bodyweight: 89.73 });
    await ok(lifter.put('/me/page', { visible: true, bio: 'Squats on Mondays' }));

    const page = await visit('@Shown');
    expect(textOf(page)).toMatch(
      /Test Lifter @shown · Norway · Men Squats on Mondays .* 453.3 problem Norway #1 of 1 World #1 of 1 Squat Verified 10 Mar 2030 250 kg/,
    );
    expect(page.body).not.toMatch(
      new RegExp(`89\\.73|${lifter.email}|${lifter.id}|<script|<video`),
    );
    expect(page.body).toContain(`<meta property="og:url" content="${server.url}/u/shown" />`);
    expect(Buffer.byteLength(page.body)).toBeLessThan(30_000);

    const [, image] = /og:image" content="([^"]+)"/.exec(page.body);
    const [, font] = /url\((\/fonts[^)]+)\)/.exec(page.body);
    expect((await server.visitor.get(image)).headers.get('content-type')).toBe('image/png');
    expect((await server.visitor.get(font)).body).toMatch(/^wOF2/);

    server.clock.advanceDays(90);
    const lapsed = textOf(await visit('shown'));
    expect(lapsed).toMatch(/Unranked Squat Lapsed 8 Jun 2030/);
    expect(lapsed).not.toMatch(/453|#1|250/);
  });

  it('keeps markup in a name or a bio as text', async () => {
    const lifter = await server.lifter({ displayName: '"></title><img src=x>' });
    await ok(lifter.put('/me/page', { visible: true, bio: "<script>alert('&')</script>" }));
    const { body, headers } = await visit(lifter.handle);
    expect(body).not.toMatch(/<img|<script/);
    expect(body).toContain('content="&#34;&#62;&#60;/title&#62;&#60;img src=x&#62; (@');
    expect(body).toContain('&#60;script&#62;alert(&#39;&#38;&#39;)');
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  });

  it('counts a bio as a person would', async () => {
    const lifter = await server.lifter();
    await ok(lifter.put('/me/page', { visible: true, bio: '🏋️‍♀️'.repeat(160) }));
    const refused = await lifter.put('/me/page', { visible: true, bio: 'a'.repeat(161) });
    expect(refused).toMatchObject({ status: 400, body: { field: 'bio' } });
  });
});
