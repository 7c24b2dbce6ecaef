import { apiErrorSchema } from '@wildfire-map/core/models/apiError';
import { latParam, lonParam } from '@wildfire-map/core/models/requests';
import { weatherSnapshotSchema } from '@wildfire-map/core/models/weatherSnapshot';
import { z } from 'zod';
import type { Context, Feature } from '../feature';
import { JSON_TYPE, prepareBytes, sendPrepared } from '../http/preparedReply';
import { Forecasts } from '../weather/Forecasts';

const schema = {
  summary: 'The forecast nearest to now, at a point rounded to 2 decimals',
  querystring: z.object({ lat: latParam, lon: lonParam }),
  response: { 200: weatherSnapshotSchema, 400: apiErrorSchema, 503: apiErrorSchema },
};

export function weather(context: Context): Feature {
  const forecasts = new Forecasts(context);
  return {
    routes(app) {
      app.get('/weather', { schema }, async (request, reply) => {
        const { snapshot, freshForMs } = await forecasts.at(request.query.lat, request.query.lon);
        const body = prepareBytes(Buffer.from(JSON.stringify(snapshot)), JSON_TYPE);
        sendPrepared(request, reply, body, Math.floor(freshForMs / 1000));
        return reply;
      });
    },
    stop: () => forecasts.stop(),
  };
}
