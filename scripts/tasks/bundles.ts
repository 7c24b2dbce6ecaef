import { buildMapPage } from '../buildApp';
import { runTool } from '../tools';

// Hermes' compiler for Linux is built for x64 alone.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

buildMapPage();
runTool('expo', ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phone', ...bytecode], {
  in: 'mobile',
});
