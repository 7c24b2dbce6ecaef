import type { Dataset } from '@wildfire-map/core/dataset';
import type { ZodType } from 'zod';

export interface ApiCall<Data> {
  /** The kind of call, free of ids and places: it names fixtures and timings. */
  name: string;
  /** With its query string. It is also the cache key. */
  path: string;
  schema: ZodType<Data>;
  method?: 'GET' | 'POST' | 'DELETE';
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiReply<Data> {
  data: Data;
  dataset: Dataset;
}

/** The app's one way to the backend. */
export interface DataApi {
  /** Rejects with an ApiFailure, unless `signal` aborted it. */
  send<Data>(call: ApiCall<Data>, signal?: AbortSignal): Promise<ApiReply<Data>>;
}
