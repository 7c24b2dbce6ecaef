import { runCommand } from '@wildfire-map/server/cli/runCommand';
import { buildMapPage } from '../buildApp';
import { startTool } from '../tools';

buildMapPage();
process.env.HOST ||= '0.0.0.0';
const port = await runCommand([...process.argv.slice(2), '--backend-only']);

if (port !== undefined) {
  // The app takes the host from Expo's dev server, and this port from its bundle.
  const expo = startTool('expo', ['start', '--lan'], {
    in: 'mobile',
    env: { EXPO_PUBLIC_API_PORT: String(port), PORT: undefined, HOST: undefined },
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });
}
