export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** Vitest and Jest write the `num` fields, and Playwright `stats`. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  numPendingTests?: number;
  stats?: { expected: number; unexpected: number; flaky: number; skipped: number };
}

export function tally(succeeded: boolean, { stats, ...report }: Report): Tally {
  const failed = stats ? stats.unexpected + stats.flaky : (report.numFailedTests ?? 0);
  return {
    passed: stats?.expected ?? report.numPassedTests ?? 0,
    // A runner that crashes, or a file that does not load, fails no test by name.
    failed: Math.max(failed, succeeded ? 0 : 1),
    skipped: stats?.skipped ?? report.numPendingTests ?? 0,
  };
}
