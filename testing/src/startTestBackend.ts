import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIVE_DATASET, type Dataset } from '@wildfire-map/core/dataset';
import { startBackend, type Backend } from '@wildfire-map/server/backend';
import { readConfig } from '@wildfire-map/server/config';
import { STAND_IN_KEY } from './standIns/FirmsStandIn';
import { startStandIns, type StandInOptions, type StandIns } from './standIns/startStandIns';

export interface TestBackendOptions extends StandInOptions {
  /** Holds the clock at this time, and with it the app's. Without it the clock runs and the data passes for live. */
  now?: string | number;
  dataset?: Dataset;
  /** Gives the backend a FIRMS key, so that it fills in the second week. */
  keyed?: boolean;
  /** False leaves the first poll to the test, which can set faults before it. */
  poll?: boolean;
  settings?: Record<string, string>;
  /** The folder of the web app, to serve at `/`. */
  webRoot?: string;
}

export interface TestBackend {
  url: string;
  dataDir: string;
  standIns: StandIns;
  /** Everything that the backend has logged. */
  logs: string[];
  readonly backend: Backend;
  now(): number;
  /** Holds the clock of the backend and the stand-ins at this time. */
  setNow(time: string | number): void;
  advance(ms: number): void;
  get(path: string, init?: RequestInit): Promise<Response>;
  /** The body of a reply that must succeed. */
  json<Body = unknown>(path: string): Promise<Body>;
  poll(): Promise<void>;
  /** Stops the backend alone, as in an outage, until `restart`. */
  halt(): Promise<void>;
  /** Starts it again on the same port and data, without a poll. */
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** The real backend, in a temporary folder, on stand-in providers. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<TestBackend> {
  let heldAt = options.now === undefined ? null : new Date(options.now).getTime();
  const clock = (): number => heldAt ?? Date.now();
  const dataset: Dataset =
    options.dataset ?? (heldAt === null ? LIVE_DATASET : { kind: options.replay ? 'recorded' : 'sample', heldAt });
  const standIns = await startStandIns(clock, options);
  const dataDir = mkdtempSync(join(tmpdir(), 'wildfire-map-test-'));
  const logs: string[] = [];

  const start = (port: number): Promise<Backend> => {
    const config = readConfig({
      ...standIns.origins,
      PORT: String(port),
      DATA_DIR: dataDir,
      FIRMS_KEY: options.keyed ? STAND_IN_KEY : undefined,
      ...options.settings,
    });
    return startBackend({ config, clock, dataset, log: (line) => void logs.push(line) }, options.webRoot);
  };
  const cleanUp = async (): Promise<void> => {
    await standIns.stop();
    rmSync(dataDir, { recursive: true, force: true });
  };
  let backend = await start(0).catch(async (error: unknown) => {
    await cleanUp();
    throw error;
  });
  let halted: Promise<void> | undefined;
  const halt = (): Promise<void> => (halted ??= backend.stop());
  const url = `http://127.0.0.1:${backend.port}`;
  // A kept connection would be dead after a restart.
  const get: TestBackend['get'] = (path, init) =>
    fetch(url + path, { ...init, headers: { connection: 'close', ...init?.headers } });

  if (options.poll !== false) await backend.poll();
  return {
    url,
    dataDir,
    standIns,
    logs,
    get backend() {
      return backend;
    },
    now: clock,
    setNow: (time) => void (heldAt = new Date(time).getTime()),
    advance: (ms) => void (heldAt = clock() + ms),
    get,
    async json<Body>(path: string) {
      const response = await get(path);
      if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
      return (await response.json()) as Body;
    },
    poll: () => backend.poll(),
    halt,
    async restart() {
      await halt();
      backend = await start(backend.port);
      halted = undefined;
    },
    async stop() {
      await halt();
      await cleanUp();
    },
  };
}
