import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildMapPage } from '../buildApp';
import { ensureChromium } from '../ensureChromium';
import { tally, type Tally } from '../tally';
import { tryTool } from '../tools';

/** Each writes a JSON report to the file that it is given. */
const SUITES: Record<string, (report: string) => boolean> = {
  unit: (report) => tryTool('vitest', ['run', '--reporter=default', '--reporter=json', `--outputFile.json=${report}`]),
  app: (report) => tryTool('jest', ['--ci', '--json', `--outputFile=${report}`], { in: 'mobile' }),
  browser: (report) =>
    tryTool('@playwright/test', ['test', '--reporter=list,json'], {
      in: 'e2e',
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    }),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

ensureChromium();
buildMapPage();
const folder = mkdtempSync(join(tmpdir(), 'wildfire-map-reports-'));
const results = chosen.map((name) => {
  const report = join(folder, `${name}.json`);
  const succeeded = SUITES[name](report);
  return { name, ...tally(succeeded, existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {}) };
});
rmSync(folder, { recursive: true });

const total = (outcome: keyof Tally): number => results.reduce((sum, result) => sum + result[outcome], 0);
console.log();
console.table(Object.fromEntries(results.map(({ name, ...counts }) => [name, counts])));
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
