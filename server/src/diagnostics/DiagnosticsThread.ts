import type { Worker } from 'node:worker_threads';
import { wrap, type Remote } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { startWorker } from '../startWorker';
import type { DiagnosticsDesk } from './DiagnosticsDesk';

/** The desk's thread, started when first needed and again if it has died. */
export class DiagnosticsThread {
  private running: { worker: Worker; desk: Remote<DiagnosticsDesk> } | undefined;
  private readonly failCalls = new Set<(error: Error) => void>();

  constructor(private readonly dataDir: string) {}

  call<Result>(ask: (desk: Remote<DiagnosticsDesk>) => Promise<Result>): Promise<Result> {
    const { desk } = (this.running ??= this.start());
    return new Promise((resolve, reject) => {
      this.failCalls.add(reject);
      ask(desk)
        .then(resolve, reject)
        .finally(() => this.failCalls.delete(reject));
    });
  }

  async stop(): Promise<void> {
    if (!this.running) return;
    const { worker } = this.running;
    await this.call((desk) => desk.close()).finally(() => worker.terminate());
  }

  private start(): NonNullable<DiagnosticsThread['running']> {
    const worker = startWorker('diagnostics', { workerData: this.dataDir });
    let cause = new Error('The diagnostics thread stopped.');
    worker.on('error', (error) => (cause = error));
    worker.on('exit', () => {
      this.running = undefined;
      for (const fail of this.failCalls) fail(cause);
      this.failCalls.clear();
    });
    return { worker, desk: wrap<DiagnosticsDesk>(nodeEndpoint(worker)) };
  }
}
