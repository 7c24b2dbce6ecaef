import { MINUTE_MS } from '@wildfire-map/core/time';
import type { Context, Feature } from './feature';

const DEFAULT_POLL_MS = 10 * MINUTE_MS;

/** Polls one feature's providers again and again, never two polls at once. */
export class Poller {
  private timer: NodeJS.Timeout | undefined;
  private latest: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly feature: Feature,
    private readonly log: Context['log'],
  ) {}

  /** Polls as soon as any poll under way has ended. */
  poll(): Promise<void> {
    this.latest = this.latest.then(async () => {
      clearTimeout(this.timer);
      if (this.stopped || !this.feature.poll) return;
      await this.feature.poll().catch((error: Error) => this.stopped || this.log(`A poll failed: ${error.message}`));
      if (!this.stopped) this.timer = setTimeout(() => this.poll(), this.feature.nextPollMs?.() ?? DEFAULT_POLL_MS);
    });
    return this.latest;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }
}
