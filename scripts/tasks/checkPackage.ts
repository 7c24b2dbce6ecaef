// Installs the package outside the checkout and uses it: a fresh tarball, or what the argument names, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packagePath, VERSION } from '@wildfire-map/server/paths';
import { RunningCommand } from '@wildfire-map/testing/RunningCommand';

const TIME_LIMIT_MS = 5 * 60_000;

const folder = mkdtempSync(join(tmpdir(), 'wildfire-map-package-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));

// What npm tells a script about this checkout would lead the install back into it.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package_|lifecycle_|config_local_prefix|config_allow)/.test(name),
  ),
);
const npm = (cwd: string, ...args: string[]): unknown => execFileSync('npm', args, { cwd, env, stdio: 'inherit' });

function pack(): string {
  npm(packagePath(), 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, `wildfire-map-${VERSION}.tgz`);
}

writeFileSync(
  join(folder, 'package.json'),
  JSON.stringify({ private: true, allowScripts: { 'better-sqlite3': true } }),
);
npm(folder, 'install', '--no-audit', '--no-fund', process.argv[2] ?? pack());

const command = join(folder, 'node_modules/.bin/wildfire-map');
const outputOf = (option: string): string => execFileSync(command, [option], { cwd: folder, encoding: 'utf8' });
assert.equal(outputOf('--version').trim(), VERSION);
assert.match(outputOf('--help'), /demo \[options\]/);

const demo = new RunningCommand(command, ['demo', '--per-week', '10000'], {
  cwd: folder,
  env: { ...env, PORT: '0', HOST: '127.0.0.1' },
  timeout: TIME_LIMIT_MS,
});
try {
  const address = await demo.address();
  await demo.printed(/Ready\./);
  assert.doesNotMatch(demo.output, /fail/i);

  const get = async (path: string): Promise<string> => {
    const response = await fetch(address + path);
    assert.equal(response.status, 200, `${path} answered ${response.status}`);
    return response.text();
  };
  const script = await get(/<script src="([^"]+)"/.exec(await get('/'))![1]);
  const assets = script.match(/(?<=")\/assets\/[^"]+\.ttf/g) ?? [];
  assert.ok(assets.length > 0, 'The web app names no font');
  const [{ id }] = (JSON.parse(await get('/detections')) as { detections: { id: string }[] }).detections;
  const routes = [
    `/detections/${id}/incident`,
    '/weather?lat=38.71&lon=-9.14',
    '/basemap/meta',
    '/burned',
    '/openapi.json',
  ];
  for (const path of [...assets, ...routes]) await get(path);
} finally {
  process.exitCode = (await demo.stop()) ?? 1;
}
assert.equal(process.exitCode, 0, `It did not stop cleanly:\n${demo.output}`);
console.log('The installed package works.');
