import { spawn, spawnSync, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { packagePath } from '@wildfire-map/server/paths';

export interface ToolOptions {
  /** A folder of the repository. */
  in?: string;
  env?: Record<string, string | undefined>;
}

function invocation(tool: string, args: string[], options: ToolOptions): [string, string[], SpawnOptions] {
  const cwd = packagePath(options.in ?? '.');
  const manifest = createRequire(join(cwd, 'package.json')).resolve(`${tool}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  const script = typeof bin === 'string' ? bin : (bin[basename(tool)] ?? Object.values(bin)[0]);
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return [process.execPath, [join(dirname(manifest), script), ...args], { cwd, env, stdio: 'inherit' }];
}

/** Runs the command of an installed package, and tells whether it succeeded. */
export const tryTool = (tool: string, args: string[], options: ToolOptions = {}): boolean =>
  spawnSync(...invocation(tool, args, options)).status === 0;

/** The same, but a failure ends the task. */
export function runTool(tool: string, args: string[], options: ToolOptions = {}): void {
  if (tryTool(tool, args, options)) return;
  console.error(`\n${tool} ${args.join(' ')} failed.`);
  process.exit(1);
}

export const startTool = (tool: string, args: string[], options: ToolOptions = {}): ChildProcess =>
  spawn(...invocation(tool, args, options));
