import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { refreshSource } from '../burned/refreshSource';
import type { OutlineRequest } from '../providers/outlineServices';
import { BurnedStore } from '../store/BurnedStore';

const store = new BurnedStore(workerData as string);

const api = {
  refresh: (request: Omit<OutlineRequest, 'today'>, now: number) => refreshSource(store, request, now),
  close: () => store.close(),
};

export type BurnedIngestApi = typeof api;

expose(api, nodeEndpoint(parentPort!));
