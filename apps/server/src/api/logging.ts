/** Logs name routes and outcomes. They never hold an address, a header, a query or a body. */
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

export type LogTarget = false | { write(line: string): void };

/** Mail servers and databases quote addresses in their errors. */
const withoutAddresses = (text: string): string =>
  text.replace(/[^\s<>@]{1,64}@[^\s<>@]+\.[^\s<>@]+/g, '[address]');

class RouteLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url ?? null, status: reply.statusCode, ms });
  }
}

export function loggingOptions(log: LogTarget): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  if (!log) return { logger: false };
  return {
    logController: new RouteLog(),
    logger: {
      stream: log,
      serializers: {
        req: ({ method }) => ({ method }),
        err: ({ name, code, message, stack = '' }) => ({
          type: name,
          code,
          message: withoutAddresses(message),
          stack: stack.replace(message, withoutAddresses(message)),
        }),
      },
    },
  };
}
