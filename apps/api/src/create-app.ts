import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { LIMITS, SERVER_TIME_HEADER } from '@vpr/shared/core';
import { AppModule } from './app.module';
import { CoreModule, type Surroundings } from './core/core.module';
import { serveFonts } from './core/html/fonts';
import { ErrorFilter } from './core/http/error-filter';
import { serveOpenApi } from './core/http/openapi';
import { ValidationPipe } from './core/http/validation';
import { serveWebApp } from './core/http/web-app';

/** The whole server, ready to listen. */
export async function createApp(surroundings: Surroundings): Promise<NestFastifyApplication> {
  const { settings, clock } = surroundings;
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    forceCloseConnections: settings.mode === 'local' ? true : 'idle',
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [CoreModule.within(surroundings)] },
    adapter,
    { logger: ['error', 'warn'], abortOnError: false },
  );
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalFilters(new ErrorFilter());

  const server = adapter.getInstance();
  server.addHook('onRequest', (_, reply, done) => {
    void reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    done();
  });
  // Nest passes a route's config on to Fastify, but not its options.
  server.addHook('onRoute', (route) => {
    route.bodyLimit ??= (route.config as { bodyLimit?: number } | undefined)?.bodyLimit;
  });
  serveOpenApi(app);
  serveFonts(server);
  await serveWebApp(server);
  return app.init();
}
