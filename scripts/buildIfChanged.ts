import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

const NO_INPUT = /^(node_modules|dist|coverage|android|ios|\..*)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NO_INPUT.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless the folder `output` was made from these very inputs. Dates are ignored: git changes them. */
export function buildIfChanged(output: string, inputs: string[], build: () => void): void {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesUnder)) hash.update(relative(output, file)).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(output, '.inputs');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  build();
  writeFileSync(stamp, fingerprint);
}
