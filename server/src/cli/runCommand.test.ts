import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@wildfire-map/core/time';
import { feedRow } from '@wildfire-map/testing/feeds/feedRow';
import { RunningCommand } from '@wildfire-map/testing/RunningCommand';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startStandIns } from '@wildfire-map/testing/standIns/startStandIns';
import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { packagePath, VERSION } from '../paths';

const TABLE = `latitude,longitude,acq_date,acq_time,satellite,confidence,frp,daynight
38.71,-9.14,2026-08-12,1324,N20,n,4.2,D
38.72,-9.14,2026-08-13,1324,N20,h,8,D
`;

async function listen() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { server, port: String(server.address().port) };
}

/** Runs the command with every provider at a loopback port where nothing listens, unless told otherwise. */
async function run(args, settings = {}) {
  const { server, port } = await listen();
  server.close();
  const origins = ['FIRMS_URL', 'EFFIS_URL', 'EFFIS_API_URL', 'WEATHER_URL'].map((name) => [
    name,
    `http://127.0.0.1:${port}`,
  ]);
  const env = {
    ...Object.fromEntries(origins),
    PORT: '0',
    DATA_DIR: temporaryFolder(),
    npm_package_name: 'wildfire-map',
  };
  const command = new RunningCommand(
    process.execPath,
    ['--import', 'tsx', packagePath('server/src/cli.ts'), '--backend-only', ...args],
    { cwd: packagePath(), env: { ...env, ...settings } },
  );
  onTestFinished(() => command.stop());
  return command;
}

async function ask(command, path) {
  const response = await fetch((await command.address()) + path);
  return { dataset: response.headers.get('wildfire-dataset'), ...(await response.json()) };
}

test('--version and --help', async () => {
  const [version, help] = [await run(['--version']), await run(['--help'])];
  expect([await version.exitCode, await help.exitCode]).toEqual([0, 0]);
  expect(version.output).toBe(`${VERSION}\n`);
  expect(help.output).toMatch(/demo \[options\][^]*FIRMS_KEY/);
});

describe('the live backend', () => {
  test('prints its address and progress, asks for a contact, and stops on SIGINT', async () => {
    const standIns = await startStandIns(Date.now, { rows: [feedRow({ lat: 1, lon: 2, at: Date.now() - 1e6 })] });
    onTestFinished(() => standIns.stop());
    const command = await run([], standIns.origins);
    await command.printed(/Ready\./);
    expect(command.output).toMatch(/Please set CONTACT/);
    expect(command.output).toMatch(/\] VIIRS_NOAA20: loaded up to /);
    expect(await ask(command, '/detections')).toMatchObject({ dataset: 'live', total: 1 });
    expect(await command.stop('SIGINT')).toBe(0);
  });

  test('points to the demo when no provider answers, and keeps serving', async () => {
    const command = await run([], { CONTACT: 'fires@example.org' });
    await command.printed(/No provider answered[^]*npm run demo/);
    expect(command.output).not.toMatch(/CONTACT|Ready/);
    expect(await ask(command, '/detections')).toMatchObject({ error: 'Service Unavailable' });
  });

  test('stops cleanly on SIGTERM while its providers hang', async () => {
    const standIns = await startStandIns(Date.now);
    onTestFinished(() => standIns.stop());
    standIns.fail([], 'hang');
    const command = await run([], standIns.origins);
    await vi.waitUntil(() => standIns.requests('firms').length, 100_000);
    expect(await command.stop()).toBe(0);
    expect(command.output).toMatch(/arrives\.\nStopped\.\n$/);
  });
});

describe('the demo', () => {
  test('serves sample data from a folder of its own, which it removes', async () => {
    const [DATA_DIR, TMPDIR] = [temporaryFolder(), temporaryFolder()];
    const demoFolders = () => readdirSync(TMPDIR).filter((name) => name.includes('demo'));
    const command = await run(['demo', '--per-week', '1e4'], { DATA_DIR, TMPDIR });
    await command.printed(/Ready\./);
    const { dataset, total, detections } = await ask(command, '/detections?window=168');
    expect([dataset, Math.round(total / 2000)]).toEqual(['sample', 5]);
    const { historyDays } = await ask(command, `/detections/${detections[0].id}/incident`);
    expect([historyDays, demoFolders().length]).toEqual([14, 1]);
    expect(await command.stop()).toBe(0);
    expect([readdirSync(DATA_DIR), demoFolders()]).toEqual([[], []]);
  });

  test('holds the clock of a replay at its last row', async () => {
    const command = await run(['demo', '--replay', temporaryFolder({ 'fires.csv.gz': gzipSync(TABLE) })]);
    await command.printed(/Ready\./);
    expect(await ask(command, '/detections?window=48')).toMatchObject({
      dataset: 'recorded; at=2026-08-13T13:24:00Z',
      total: 2,
    });
  });

  test.skipIf(!hasSharedData)('replays the fires of Iberia', async () => {
    const command = await run(['demo', '--replay', sharedData('iberia-2026'), '--at', '2026-08-14T00:00Z']);
    await command.printed(/Ready\./);
    const windows = await Promise.all([24, 48, 168].map((hours) => ask(command, `/detections?window=${hours}`)));
    expect(windows.map(({ total }) => total)).toEqual([1382, 3365, 9421]);
  });
});

describe('a refusal names its cause, with no stack trace', () => {
  async function expectRefusal(args, settings, cause) {
    const command = await run(args, settings);
    expect(await command.exitCode).toBe(1);
    expect(command.output).toContain(cause);
    expect(command.output).not.toMatch(/^\s+at /m);
  }

  test.each([
    [[], { PORT: 'http' }, 'PORT must be a port number'],
    [[], { DATA_DIR: packagePath('package.json/data') }, 'Check DATA_DIR'],
    [['dmeo'], {}, 'Add --help'],
    [['demo', '--at', '14/08/2026'], {}, 'such as 2026-08-14T00:00Z'],
    [['demo', '--replay', 'no\u001bwhere'], {}, 'no?where: there is no such file or folder'],
    [['demo', '--replay', '.', '--seed', '2'], {}, 'cannot be used with'],
  ])('%j %j', expectRefusal);

  test('a busy port', async () => {
    const { port } = await listen();
    await expectRefusal([], { PORT: port }, `Port ${port} is in use`);
  });

  test('a clock at which the recording has nothing to show', async () => {
    const file = join(temporaryFolder({ 'fires.csv': TABLE }), 'fires.csv');
    const at = new Date(Date.parse('2026-08-13') + 365 * DAY_MS).toISOString();
    await expectRefusal(['demo', '--replay', file, '--at', at], {}, 'run from 2026-08-12T13:24:00Z to');
  });
});
