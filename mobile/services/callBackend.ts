import { apiAddress } from './apiAddress';
import { ApiFailure } from './ApiFailure';
import { createHttpDataApi } from './createHttpDataApi';
import type { ApiCall, ApiReply, DataApi } from './DataApi';

export interface CallOutcome {
  name: string;
  durationMs: number;
  failure: ApiFailure | null;
}

let dataApi: DataApi | undefined;
const listeners = new Set<(outcome: CallOutcome) => void>();

/** Puts another DataApi, such as the fake, behind every call. */
export function setDataApi(api: DataApi): void {
  dataApi = api;
}

/** Hears of every call that ended, aborted ones aside. Returns the way to stop. */
export function onCallEnded(listener: (outcome: CallOutcome) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function callBackend<Data>(call: ApiCall<Data>, signal?: AbortSignal): Promise<ApiReply<Data>> {
  const startedAt = Date.now();
  const report = (failure: ApiFailure | null) =>
    listeners.forEach((listener) => listener({ name: call.name, durationMs: Date.now() - startedAt, failure }));
  try {
    const reply = await (dataApi ??= createHttpDataApi(apiAddress())).send(call, signal);
    report(null);
    return reply;
  } catch (error) {
    if (error instanceof ApiFailure) report(error);
    throw error;
  }
}
