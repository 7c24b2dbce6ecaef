import { SATELLITES } from '@wildfire-map/core/satellites';

/** The satellites behind a source, such as "Terra/Aqua" for MODIS. */
export const sourceName = (id: string): string =>
  SATELLITES.filter(({ source }) => source === id)
    .map(({ name }) => name)
    .join('/') || id;
