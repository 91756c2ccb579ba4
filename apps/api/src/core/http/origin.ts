import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** The address to put in links: the operator's, or in local mode the one this caller used. */
export function originOf(request: FastifyRequest, settings: Settings): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
