import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPORT_BASE, crashReport, usageReport } from '@wildfire-map/testing/reports';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DiagnosticsStore } from '../store/DiagnosticsStore';
import { summariseReports } from './summariseReports';

let folder: string;
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'summary-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function summarise(...phones) {
  const store = new DiagnosticsStore(folder);
  for (const reports of phones) {
    store.add({ id: randomUUID(), reports: reports.map((report, i) => ({ ...report, sequence: i + 1 })) }, 0);
  }
  store.close();
  return summariseReports(folder);
}

describe('summariseReports', () => {
  it('says when there is nothing, and creates nothing', () => {
    expect(summariseReports(folder)).toMatch(/^No reports are stored/);
    expect(readdirSync(folder)).toEqual([]);
  });

  it('ranks the errors of each version by the phones they hit', () => {
    const loop = crashReport({ message: 'maximum call stack size exceeded', count: 500 });
    const text = summarise([loop, crashReport()], [crashReport({ count: 2 }), crashReport({ appVersion: '1.1.0' })]);
    expect(text.match(/^ {2}1\..*/gm)).toEqual([
      '  1.0.0  TypeError: undefined is not a function',
      '  1.0.0  TypeError: maximum call stack size exceeded',
      '  1.1.0  TypeError: undefined is not a function',
    ]);
    expect(text).toContain('times: 3, phones: 2, caught in: screen, on: android 35\n      at drawSheet:1:4410');
  });

  it('gives failure rates, timings and usage', () => {
    const timing = (withinMs, count) => ({ ...REPORT_BASE, kind: 'timing', call: 'weather', withinMs, count });
    const failed = { ...REPORT_BASE, kind: 'failedCall', call: 'weather', cause: 'timeout', count: 25 };
    const text = summarise(
      [timing(100, 40), timing(250, 20), failed],
      [timing(1000, 39), timing(5000, 1), usageReport()],
    );
    expect(text).toMatch(/weather +timeout +25 +125 +20\.0%/);
    expect(text).toMatch(/weather +100 +250 +1000\n/);
    expect(text).toMatch(/appOpened +1 +1/);
  });

  it('prints no control character, even from a database that the schema did not guard', () => {
    const text = summarise([
      crashReport({ appVersion: '\u001b[2J', stack: ['\u009b31m\r\n\u202e'] }),
      usageReport({ event: '\u001b]0;title\u0007' as never }),
    ]);
    expect(text).toContain('?[2J');
    expect(text).toMatch(/^[ -~\n]+$/);
  });
});
