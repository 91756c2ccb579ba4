import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { paths } from '../../paths';

const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the exported app under /app. Every address that is no file is one of its routes. */
export async function serveWebApp(server: FastifyInstance): Promise<void> {
  await server.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root: paths.webApp,
      serve: false,
      preCompressed: true,
      // pnpm's layout puts exported assets under a dot-directory.
      dotfiles: 'allow',
      suppressWarning: true,
    });
    scope.get('/', (_, reply) => reply.redirect('/app/'));
    scope.get('/app', (_, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
      const path = request.params['*'];
      if (HASHED_FOLDERS.some((folder) => path.startsWith(`${folder}/`))) {
        return reply.sendFile(path, { immutable: true, maxAge: '1y' });
      }
      const isTopLevelFile = path.includes('.') && !path.includes('/');
      return reply.sendFile(isTopLevelFile ? path : 'index.html');
    });
  });
}
