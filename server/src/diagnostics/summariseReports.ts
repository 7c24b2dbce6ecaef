import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { TIMING_STEPS_MS } from '@wildfire-map/core/privacy/report';
import Database from 'better-sqlite3';
import { DIAGNOSTICS_DATABASE } from '../store/DiagnosticsStore';

const TOP_ERRORS_PER_VERSION = 10;
const SHOWN_FRAMES = 4;

type Row = Record<string, string | number | null>;

/** No control or direction character reaches the terminal, whoever wrote the database. */
const printable = (value: Row[string]): string => String(value ?? '-').replace(/[^ -~]/g, '?');

function table(title: string, rows: Row[]): string {
  if (rows.length === 0) return `${title}\n  None.`;
  const cells = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map(printable))];
  const widths = cells[0].map((_, column) => cells.reduce((width, line) => Math.max(width, line[column].length), 0));
  const lines = cells.map((line) =>
    `  ${line.map((cell, column) => cell.padEnd(widths[column])).join('  ')}`.trimEnd(),
  );
  return [title, ...lines].join('\n');
}

const FIELDS = [
  'kind',
  'count',
  'appVersion',
  'os',
  'osVersion',
  'event',
  'call',
  'cause',
  'withinMs',
  'origin',
  'name',
  'message',
  'stack',
];
const REPORTS = `WITH r AS (SELECT reporter, ${FIELDS.map((field) => `report ->> '${field}' AS ${field}`)} FROM reports)`;

const ERRORS = `
  SELECT * FROM (
    SELECT appVersion, origin, name, message, stack, sum(count) AS times, count(DISTINCT reporter) AS phones,
      group_concat(DISTINCT os || coalesce(' ' || osVersion, '')) AS systems,
      row_number() OVER (PARTITION BY appVersion ORDER BY count(DISTINCT reporter) DESC, sum(count) DESC) AS place
    FROM r WHERE kind = 'crash' GROUP BY appVersion, origin, name, message, stack
  ) WHERE place <= ${TOP_ERRORS_PER_VERSION} ORDER BY sum(phones) OVER (PARTITION BY appVersion) DESC, appVersion, place
  LIMIT 100`;

const FAILURES = `
  SELECT call, cause, failed, calls, printf('%.1f%%', 100.0 * failed / calls) AS rate
  FROM (SELECT call, cause, sum(count) AS failed FROM r WHERE kind = 'failedCall' GROUP BY call, cause)
  JOIN (SELECT call, sum(count) AS calls FROM r WHERE call IS NOT NULL GROUP BY call) USING (call)
  ORDER BY 1.0 * failed / calls DESC`;

const TIMINGS = `
  SELECT call, max(total) AS calls, min(withinMs) FILTER (WHERE so_far >= total * 0.5) AS "half within (ms)",
    min(withinMs) FILTER (WHERE so_far >= total * 0.95) AS "95% within (ms)"
  FROM (
    SELECT call, withinMs, sum(sum(count)) OVER (PARTITION BY call ORDER BY withinMs) AS so_far,
      sum(sum(count)) OVER (PARTITION BY call) AS total
    FROM r WHERE kind = 'timing' GROUP BY call, withinMs
  ) GROUP BY call`;

const USAGE = `
  SELECT event, sum(count) AS times, count(DISTINCT reporter) AS phones
  FROM r WHERE kind = 'usage' GROUP BY event ORDER BY times DESC`;

function describeError({ appVersion, times, phones, systems, origin, name, message, stack }: Row): string {
  const frames = (JSON.parse(String(stack)) as string[]).slice(0, SHOWN_FRAMES).map((frame) => `      at ${frame}`);
  const heading = `  ${appVersion}  ${name}: ${message}`;
  return [heading, `      times: ${times}, phones: ${phones}, caught in: ${origin}, on: ${systems}`, ...frames]
    .map(printable)
    .join('\n');
}

/** What the operator reads. It changes nothing, and works beside a running backend. */
export function summariseReports(dataDir: string): string {
  const file = join(dataDir, `${DIAGNOSTICS_DATABASE}.db`);
  const none = printable(`No reports are stored in ${file}.`);
  if (!existsSync(file)) return none;
  const database = new Database(file, { readonly: true });
  const select = (sql: string): Row[] => database.prepare<[], Row>(`${REPORTS} ${sql}`).all();
  try {
    const [{ reports, phones }] = select('SELECT count(*) AS reports, count(DISTINCT reporter) AS phones FROM r');
    if (reports === 0) return none;
    return [
      `Reports: ${reports}, from phones: ${phones}`,
      `Top errors by version\n${select(ERRORS).map(describeError).join('\n') || '  None.'}`,
      table('Failed calls', select(FAILURES)),
      table(`Load timings, in steps of ${TIMING_STEPS_MS.join(', ')} ms`, select(TIMINGS)),
      table('Usage', select(USAGE)),
    ].join('\n\n');
  } finally {
    database.close();
  }
}
