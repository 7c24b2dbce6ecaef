import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');

/**
 * For worker threads, between large steps. Their memory is mostly buffers outside the heap, and V8 would let hundreds
 * of megabytes of dead ones pile up on a thread that then goes idle.
 */
export const collectGarbage = runInNewContext('gc') as () => void;
