import { apiErrorSchema } from '@wildfire-map/core/models/apiError';
import {
  MAX_BATCH_BYTES,
  batchSchema,
  erasureSchema,
  receiptSchema,
  type Receipt,
} from '@wildfire-map/core/privacy/report';
import { toIso, type Clock } from '@wildfire-map/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../app';
import type { Answer, DiagnosticsDesk } from '../diagnostics/DiagnosticsDesk';
import { HttpError } from '../http/HttpError';
import type { RemoteThread } from '../RemoteThread';

/** For each of the two calls, so that a flood of reports never turns away an erasure. */
const MAX_WAITING_CALLS = 100;

export async function diagnosticsRoutes(app: App, thread: RemoteThread<DiagnosticsDesk>, clock: Clock): Promise<void> {
  const handOver = (method: 'receive' | 'erase') => {
    let waiting = 0;
    return async ({ body }: FastifyRequest, reply: FastifyReply): Promise<Receipt> => {
      if (waiting >= MAX_WAITING_CALLS) throw new HttpError(429, 'Too many calls are waiting. Try again in a minute.');
      waiting++;
      const answer = await thread.call<Answer>((desk) => desk[method](String(body), clock())).finally(() => waiting--);
      if (typeof answer !== 'string') throw new HttpError(answer.status, answer.message);
      reply.header('cache-control', 'no-store');
      return { fetchedAt: toIso(clock()), outcome: answer };
    };
  };
  const response = { 200: receiptSchema, '4xx': apiErrorSchema };

  await app.register(async (scope) => {
    // Bodies stay text here. The thread checks them against these same schemas.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => done(null, body));
    scope.setValidatorCompiler(() => () => true);
    scope.addHook('onError', (request, _reply, error, done) => {
      if (error.statusCode === 413)
        error.message = `The body is over the limit of ${request.routeOptions.bodyLimit} bytes.`;
      if (error.statusCode === 415) error.message = 'The content type must be application/json.';
      done();
    });

    scope.post(
      '/diagnostics',
      { bodyLimit: MAX_BATCH_BYTES, schema: { summary: 'Take opt-in reports', body: batchSchema, response } },
      handOver('receive'),
    );
    scope.delete(
      '/diagnostics',
      { schema: { summary: "Erase an id's reports", body: erasureSchema, response } },
      handOver('erase'),
    );
  });
}
