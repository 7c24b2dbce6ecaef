import { batchSchema, erasureSchema, type Receipt } from '@wildfire-map/core/privacy/report';
import type { z } from 'zod';
import { DiagnosticsStore, type AddOutcome } from '../store/DiagnosticsStore';

export interface Refusal {
  status: number;
  message: string;
}

export type Answer = Receipt['outcome'] | Refusal;

const ANSWERS: Record<AddOutcome, Answer> = {
  stored: 'stored',
  erased: { status: 410, message: "This id's reports were erased, and it is no longer accepted." },
  idFull: { status: 429, message: 'This id has as many reports stored as one may have. Try again in a day.' },
  full: { status: 429, message: 'The storage for reports is full. Try again in a day.' },
};

function withBody<Body>(text: string, schema: z.ZodType<Body>, handle: (body: Body) => Answer): Answer {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { status: 400, message: 'The body is not JSON.' };
  }
  const { data, error } = schema.safeParse(json);
  if (!error) return handle(data);
  const causes = error.issues.slice(0, 3).map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  return { status: 400, message: causes.join('; ') };
}

/** Answers the two calls from their raw bodies. It runs on a thread, so neither a bad body nor a wipe holds up the map. */
export class DiagnosticsDesk {
  private opened: DiagnosticsStore | undefined;

  constructor(private readonly dataDir: string) {}

  private get store(): DiagnosticsStore {
    return (this.opened ??= new DiagnosticsStore(this.dataDir));
  }

  receive(body: string, now: number): Answer {
    return withBody(body, batchSchema, (batch) => ANSWERS[this.store.add(batch, now)]);
  }

  erase(body: string, now: number): Answer {
    return withBody(body, erasureSchema, ({ id }) =>
      this.store.erase(id, now) ? 'erased' : { status: 503, message: 'The database is being read. Ask again.' },
    );
  }

  expire(now: number): void {
    this.store.expire(now);
  }

  close(): void {
    this.opened?.close();
  }
}
