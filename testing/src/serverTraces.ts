import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { TestBackend } from './startTestBackend';

/** All that a backend has left behind: its log, and each byte of its data folder as one character. */
export function serverTraces({ dataDir, logs }: Pick<TestBackend, 'dataDir' | 'logs'>): string {
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  return [...logs, ...files.map(({ parentPath, name }) => name + readFileSync(join(parentPath, name), 'latin1'))].join(
    '\n',
  );
}
