import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import type { Config } from '../config';
import { FirmsIngest } from '../detections/FirmsIngest';
import { DetectionStore } from '../store/DetectionStore';

const config = workerData as Config;

expose(new FirmsIngest(new DetectionStore(config.DATA_DIR), config), nodeEndpoint(parentPort!));
