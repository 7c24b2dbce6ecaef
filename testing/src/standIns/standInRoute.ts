import type { IncomingHttpHeaders } from 'node:http';
import type { FireGenerator } from '../generator/FireGenerator';

export interface StandInRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  /** The provider's clock, which a `frozen` fault stops. Serve nothing later than this. */
  now: number;
  /** Set by the `empty` fault: give a well-formed reply with no data in it. */
  empty: boolean;
}

export interface StandInReply {
  status?: number;
  type?: string;
  headers?: Record<string, string>;
  body?: string | Buffer | Buffer[];
}

/** One endpoint of a provider. */
export interface StandInRoute {
  /** Null when the request is for another route; else the tags by which faults and the request log know it. */
  tags(url: URL): string[] | null;
  answer(request: StandInRequest): StandInReply | Promise<StandInReply>;
}

/** What a provider's stand-in can make its data from. Both are empty when a test gives the data itself. */
export interface StandInData {
  generator: FireGenerator | null;
  /** Every recorded file, of whatever kind. A provider takes those with its own extensions. */
  replayFiles: string[];
}

export const refusal = (status: number, body: string): StandInReply => ({ status, type: 'text/plain', body });
