import { FETCHED_AT_HEADER } from '@wildfire-map/core/dataset';
import { baseMapMetaSchema } from '@wildfire-map/core/models/baseMapMeta';
import { tileParams } from '@wildfire-map/core/models/requests';
import { z } from 'zod';
import type { App } from '../app';
import type { BaseMapFiles } from '../basemap/BaseMapFiles';
import { HttpError } from '../http/HttpError';
import { prepareJson, sendPrepared } from '../http/preparedReply';

const MAX_TILE_ZOOM = 22;
const META_MAX_AGE_SECONDS = 300;
const TILE_MAX_AGE_SECONDS = 30 * 86_400;

const params = tileParams(MAX_TILE_ZOOM).safeExtend({
  kind: z.enum(['map', 'imagery'], 'must be map or imagery'),
  id: z.string().describe('From /basemap/meta.'),
});

export function basemapRoutes(app: App, files: BaseMapFiles, fetchedAt: string): void {
  const meta = prepareJson({ fetchedAt, ...files.inUse });
  app.get(
    '/basemap/meta',
    { schema: { summary: 'Which base map and imagery are in use', response: { 200: baseMapMetaSchema } } },
    (request, reply) => sendPrepared(request, reply, meta, META_MAX_AGE_SECONDS),
  );

  app.get(
    '/basemap/:kind/:id/:z/:x/:y',
    { schema: { summary: 'A vector tile of the base map, or an image tile', params } },
    async (request, reply) => {
      const { kind, id } = request.params;
      const archive = files.find(kind, id);
      if (!archive) throw new HttpError(404, 'There are no tiles with that id. /basemap/meta gives the current one.');
      const tile = await archive.tile(request.params);
      // On a 404 the map enlarges a coarser image. A missing vector tile is simply empty.
      if (!tile && kind === 'imagery') throw new HttpError(404, 'The imagery has no such tile.');
      reply.header(FETCHED_AT_HEADER, fetchedAt);
      if (tile) sendPrepared(request, reply, tile, TILE_MAX_AGE_SECONDS);
      else reply.code(204).header('cache-control', `public, max-age=${TILE_MAX_AGE_SECONDS}`).send();
      return reply;
    },
  );
}
