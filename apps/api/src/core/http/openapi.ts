import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';

/** Serves /openapi.json, built from the routes' zod schemas when it is first asked for. */
export function serveOpenApi(app: NestFastifyApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Verified Powerlifting Rankings')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  let document: OpenAPIObject | undefined;
  app
    .getHttpAdapter()
    .getInstance()
    .get('/openapi.json', async () => (document ??= SwaggerModule.createDocument(app, outline)));
}
