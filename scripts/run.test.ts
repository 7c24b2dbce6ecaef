import { packagePath } from '@wildfire-map/server/paths';
import { RunningCommand } from '@wildfire-map/testing/RunningCommand';
import { expect, test } from 'vitest';

test('a signal to npm stops the backend that it started', async () => {
  const demo = new RunningCommand('npm', ['run', 'demo', '--', '--backend-only', '--per-week', '1000'], {
    cwd: packagePath(),
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1' },
  });
  const address = await demo.address();
  await demo.stop();
  expect(demo.output).toMatch(/Stopped\.\n/);
  expect(demo.output).not.toMatch(/Installing/);
  await expect(fetch(address)).rejects.toThrow();
});
