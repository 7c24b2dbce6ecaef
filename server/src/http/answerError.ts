import { STATUS_CODES } from 'node:http';
import type { ApiError } from '@wildfire-map/core/models/apiError';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './HttpError';

const MAX_MESSAGE_LENGTH = 300;

function describe(error: FastifyError): string {
  if (!error.validation) return error.message;
  return error.validation
    .slice(0, 3)
    .map(({ instancePath, message }) => `${instancePath.slice(1).replaceAll('/', '.')} ${message}`.trim())
    .join('; ');
}

/** Turns any failure into `{error, message}`. */
export const answerError =
  (log: (line: string) => void) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const status = error.statusCode ?? 500;
    const unexpected = status >= 500 && !(error instanceof HttpError);
    // The route's pattern and the stack's frames only: the URL and the message can tell where the user is.
    const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
    if (unexpected) log([`${request.routeOptions.url} failed: ${error.code ?? error.name}`, ...frames].join('\n'));
    const body: ApiError = {
      error: STATUS_CODES[status] ?? 'Error',
      message: unexpected ? 'The backend failed. Its log says where.' : describe(error).slice(0, MAX_MESSAGE_LENGTH),
    };
    reply.code(status).header('cache-control', 'no-store').send(body);
  };
