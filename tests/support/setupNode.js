import { setMaxListeners } from 'node:events';
import { SWEEP_CONCURRENCY } from '../../constants/limits.js';

// All of a sweep's workers listen to one AbortSignal, which exceeds Node's warning threshold of 10.
setMaxListeners(2 * SWEEP_CONCURRENCY);
