import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import { expect, it } from 'vitest';
import type { FirmsIngest } from './detections/FirmsIngest';
import { RemoteThread } from './RemoteThread';

it('fails the calls of a thread that dies, starts another, and none once stopped', async () => {
  const thread = new RemoteThread<FirmsIngest>('detectionIngest', { DATA_DIR: temporaryFolder() });
  const publish = () => thread.call((ingest) => ingest.publish());
  await publish();

  const underWay = expect(thread.call(() => new Promise(() => {}))).rejects.toThrow('thread stopped');
  await thread['running'].worker.terminate();
  await underWay;
  expect((await publish()).records).toHaveLength(4);

  await thread.stop();
  await expect(publish()).rejects.toThrow('stopping');
});
