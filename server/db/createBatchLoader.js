import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { isDatabaseUnavailable } from './errors.js';

/**
 * Returns `load(input)`. Concurrent calls share one call of `runBatch(inputs)`, which resolves to
 * one result for each input. One batch is in flight at a time, so batches grow with the load.
 */
export function createBatchLoader(runBatch) {
  let currentBatch = Promise.resolve();

  /** Never rejects: DataLoader fails only the inputs whose result is an Error. */
  async function runIsolatingFailures(inputs) {
    try {
      return await runBatch(inputs);
    } catch (error) {
      if (inputs.length === 1 || isDatabaseUnavailable(error)) return inputs.map(() => error);
      const results = [];
      for (const input of inputs) results.push(...(await runIsolatingFailures([input])));
      return results;
    }
  }

  async function startBatch(inputs) {
    currentBatch = runIsolatingFailures(inputs);
    const results = await currentBatch;
    // The next batch is sent first, so that PostgreSQL runs it while these callers respond.
    await waitForNextTurn();
    return results;
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    batchScheduleFn: (dispatch) => setImmediate(() => currentBatch.then(dispatch)),
  });
  return (input) => loader.load(input);
}
