import type { Backend } from '../backend';
import { print } from './terminal';

const CHECK_MS = 250;

/** Starts the polling, and prints how each source does the first time. Failures are logged by their features. */
export async function reportFirstPoll(backend: Backend, isStopping: () => boolean): Promise<void> {
  const startedAt = performance.now();
  const reported = new Set<string>();
  const reportProgress = (): void => {
    const { sources } = backend.status();
    for (const { id, state, newestObservation } of sources) {
      if (state === 'pending' || reported.has(id)) continue;
      reported.add(id);
      const loaded =
        state === 'silent' ? 'nothing recent' : `loaded${newestObservation ? ` up to ${newestObservation}` : ''}`;
      if (state !== 'failing') print(`[${reported.size}/${sources.length}] ${id}: ${loaded}`);
    }
  };

  print('Loading the data. The map fills in as it arrives.');
  const timer = setInterval(reportProgress, CHECK_MS);
  await backend.poll();
  clearInterval(timer);
  if (isStopping()) return;
  reportProgress();

  const { sources } = backend.status();
  const failing = sources.filter(({ state }) => state === 'failing').map(({ id }) => id);
  if (failing.length < sources.length) {
    const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);
    print(`Ready. That took ${seconds} s.${failing.length > 0 ? ` Still failing: ${failing.join(', ')}.` : ''}`);
    return;
  }
  const demo = process.env.npm_package_name === 'wildfire-map' ? 'npm run demo' : 'wildfire-map demo';
  print('No provider answered. The backend serves what it has, and keeps trying.');
  print(`To see the app on sample data, with no network, run: ${demo}`);
}
