import { runCommand } from '@wildfire-map/server/cli/runCommand';
import { buildWebApp } from '../buildApp';

// npm moves to the repository's root, but paths to replay are typed from where the user is.
process.chdir(process.env.INIT_CWD ?? '.');
await runCommand(['demo', ...process.argv.slice(2)], buildWebApp);
