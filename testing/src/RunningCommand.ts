import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** A command in a process of its own, and what it has printed. */
export class RunningCommand {
  output = '';
  /** Null when a signal ended it. */
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;
  private ended = false;

  constructor(command: string, args: string[], options: SpawnOptions = {}) {
    this.child = spawn(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.exitCode = once(this.child, 'close')
      .then(([code]) => code as number | null)
      .finally(() => (this.ended = true));
  }

  async printed(pattern: RegExp): Promise<string> {
    for (;;) {
      const match = pattern.exec(this.output);
      if (match) return match[0];
      if (this.ended) throw new Error(`The command ended without printing ${pattern}:\n${this.output}`);
      await sleep(25);
    }
  }

  /** Where the backend says that it listens. */
  address(): Promise<string> {
    return this.printed(/http:\/\/127\.0\.0\.1:\d+/);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }
}
