import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { formatMegabytes } from '@vpr/shared/core';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** Gives every failure the one shape `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http');

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = asRefusal(error, request) ?? this.failure(error, request);
    void reply.status(refusal.status).type('application/json').send(refusal.toBody());
  }

  private failure(error: unknown, request: FastifyRequest): Refusal {
    // Drizzle's own message lists the query's parameters, which may hold an email or a token.
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    const stack = cause instanceof Error ? cause.stack : String(cause);
    this.logger.error(`${request.method} ${request.routeOptions.url} failed`, stack);
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
  }
}

function asRefusal(error: unknown, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  const status =
    error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  if (status === undefined || status >= 500) return null;
  if (status === 404) return new Refusal(404, 'not_found', 'There is nothing at this address.');
  if (status === 413) {
    const limit = formatMegabytes(request.routeOptions.bodyLimit);
    return new Refusal(413, 'too_large', `The request is larger than the limit of ${limit}.`);
  }
  return new Refusal(status, 'invalid', (error as Error).message);
}
