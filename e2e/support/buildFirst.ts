import { execFileSync } from 'node:child_process';
import { packagePath } from '@wildfire-map/server/paths';

/** So that no test ever runs against an old build. */
export default function buildFirst(): void {
  execFileSync(process.execPath, [packagePath('scripts/run.js'), 'web'], { stdio: 'inherit' });
}
