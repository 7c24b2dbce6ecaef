import { mkdirSync, writeFileSync } from 'node:fs';
import { buildPage } from './buildPage';

const folder = new URL('../generated/', import.meta.url);

void buildPage().then((html) => {
  mkdirSync(folder, { recursive: true });
  writeFileSync(new URL('mapPage.ts', folder), `export const MAP_PAGE: string = ${JSON.stringify(html)};\n`);
  console.log(`Built the map page (${Math.round(html.length / 1024)} KB)`);
});
