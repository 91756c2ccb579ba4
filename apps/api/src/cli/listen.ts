import type { AddressInfo } from 'node:net';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { Failure } from './failure';

export interface Address {
  host: string;
  port: number;
}

/** Starts listening, and returns the server's address. */
export async function listen(
  app: NestFastifyApplication,
  { host, port }: Address,
): Promise<string> {
  const server = app.getHttpAdapter().getInstance();
  try {
    await server.listen({ host, port });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Failure(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what holds it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${message}`,
    );
  }
  const bound = server.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
