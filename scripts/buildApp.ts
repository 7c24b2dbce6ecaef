import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { packagePath, WEB_ROOT } from '@wildfire-map/server/paths';
import { buildIfChanged } from './buildIfChanged';
import { runTool } from './tools';

const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** The map page as a string, which the app imports. It takes a second, so it is always rebuilt. */
export const buildMapPage = (): void => runTool('tsx', ['mobile/map-page/build.ts']);

function precompress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content));
    writeFileSync(`${file}.br`, brotliCompressSync(content, BROTLI));
  }
}

export function buildWebApp(): void {
  buildMapPage();
  const inputs = ['mobile', 'core/src', 'package-lock.json', 'scripts/buildApp.ts'].map((path) => packagePath(path));
  buildIfChanged(WEB_ROOT, inputs, () => {
    console.log('Building the web app.');
    // The web app talks to the backend that serves it, whatever address a phone build is given.
    const env = { EXPO_PUBLIC_API_URL: undefined, EXPO_PUBLIC_API_PORT: undefined, EXPO_NO_DOTENV: '1' };
    runTool('expo', ['export', '--platform', 'web', '--output-dir', WEB_ROOT], {
      in: 'mobile',
      env: { ...env, NODE_ENV: 'production' },
    });
    precompress(WEB_ROOT);
  });
}
