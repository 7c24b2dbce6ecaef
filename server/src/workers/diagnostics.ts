import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { DiagnosticsDesk } from '../diagnostics/DiagnosticsDesk';

expose(new DiagnosticsDesk(workerData as string), nodeEndpoint(parentPort!));
