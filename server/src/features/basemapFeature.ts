import { toIso } from '@wildfire-map/core/time';
import { BaseMapFiles } from '../basemap/BaseMapFiles';
import type { Context, Feature } from '../feature';
import { basemapRoutes } from '../routes/basemapRoutes';

/** The base map and the imagery, served from files. */
export function basemapFeature({ config, clock }: Context): Feature {
  const files = new BaseMapFiles();
  return {
    async routes(app) {
      await files.open(config);
      basemapRoutes(app, files, toIso(clock()));
    },
    stop: () => files.close(),
  };
}
