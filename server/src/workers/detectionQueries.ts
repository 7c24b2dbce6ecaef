import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter.js';
import { DetectionQueries } from '../detections/DetectionQueries';
import { IncidentStore } from '../store/IncidentStore';

expose(new DetectionQueries(new IncidentStore(workerData as string)), nodeEndpoint(parentPort!));
