import type { Worker } from 'node:worker_threads';
import { wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { startWorker } from './startWorker';

/** What a worker exposes through comlink, started when first called and again if it has died. */
export class RemoteThread<Api extends { close(): void }> {
  private running: { worker: Worker; api: Remote<Api> } | undefined;
  private readonly failCalls = new Set<(error: Error) => void>();
  private stopped = false;

  constructor(
    private readonly name: string,
    private readonly workerData: unknown,
  ) {}

  /** `api` stays the same object for as long as one thread lives. */
  call<Result>(ask: (api: Remote<Api>) => Promise<Result>): Promise<Result> {
    if (this.stopped) return Promise.reject(new Error('the backend is stopping'));
    const { api } = (this.running ??= this.start());
    return new Promise((resolve, reject) => {
      this.failCalls.add(reject);
      ask(api)
        .then(resolve, reject)
        .finally(() => this.failCalls.delete(reject));
    });
  }

  /** Closes first, because ending a thread inside SQLite's native code can bring the process down. */
  async stop(): Promise<void> {
    const worker = this.running?.worker;
    const closed = worker && this.call(async (api) => (api as Remote<{ close(): void }>).close());
    this.stopped = true;
    await closed?.catch(() => undefined);
    await worker?.terminate();
  }

  private start(): { worker: Worker; api: Remote<Api> } {
    const worker = startWorker(this.name, { workerData: this.workerData });
    let cause = new Error(`the ${this.name} thread stopped`);
    worker.on('error', (error) => (cause = error));
    worker.on('exit', () => {
      this.running = undefined;
      for (const fail of this.failCalls) fail(cause);
      this.failCalls.clear();
    });
    return { worker, api: wrap<Api>(nodeEndpoint(worker)) };
  }
}
