import type { Dataset } from '@wildfire-map/core/dataset';
import type { SourceStatus } from '@wildfire-map/core/models/status';
import type { Clock } from '@wildfire-map/core/time';
import type { App } from './app';
import type { Config } from './config';

export interface Context {
  config: Config;
  clock: Clock;
  dataset: Dataset;
  /** For the operator. Never give it anything from a request, nor a provider's URL, which can hold the key. */
  log: (line: string) => void;
}

/** One part of the backend: its routes and, if it has a provider, its polling. */
export interface Feature {
  routes(app: App): void | Promise<void>;
  sources?(): SourceStatus[];
  /** What `/status` reports as its own `fetchedAt`. Only the detections give one. */
  fetchedAt?(): string | null;
  /** Polls every source now. Resolves, whatever the providers did, once the results are being served. */
  poll?(): Promise<void>;
  /** Milliseconds from the end of one poll to the next. */
  nextPollMs?(): number;
  stop?(): void | Promise<void>;
}
