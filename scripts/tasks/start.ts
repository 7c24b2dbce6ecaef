import { runCommand } from '@wildfire-map/server/cli/runCommand';
import { buildWebApp } from '../buildApp';

await runCommand(process.argv.slice(2), buildWebApp);
