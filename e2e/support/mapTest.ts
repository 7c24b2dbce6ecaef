import { test as base } from './fixtures';
import { MapTab } from './MapTab';

/** The fixtures, with `map` among them. */
export const test = base.extend<{ map: MapTab }>({
  map: ({ page, touch }, use) => use(new MapTab(page, touch)),
});

export { expect } from './fixtures';
