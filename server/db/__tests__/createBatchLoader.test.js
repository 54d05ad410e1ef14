import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { waitUntil } from '../../../test/helpers/index.js';
import { createBatchLoader } from '../createBatchLoader.js';

describe('createBatchLoader', () => {
  it('collects the inputs that arrive during a batch into the next one', async () => {
    const batches = [];
    const load = createBatchLoader(
      (inputs) =>
        new Promise((resolve) => batches.push({ inputs, finishBatch: () => resolve(inputs) })),
    );
    const results = [];
    for (const input of ['a', 'b', 'b']) {
      results.push(load(input));
      await waitUntil(() => batches[0]);
      await waitForNextTurn();
    }

    batches[0].finishBatch();
    (await waitUntil(() => batches[1])).finishBatch();

    expect(await Promise.all(results)).toEqual(['a', 'b', 'b']);
    expect(batches.map(({ inputs }) => inputs)).toEqual([['a'], ['b', 'b']]);
  });

  it('fails a whole batch without retries when the database is unavailable', async () => {
    const error = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });
    const runBatch = vi.fn().mockRejectedValue(error);

    const results = await Promise.allSettled(['a', 'b'].map(createBatchLoader(runBatch)));

    expect(results.map(({ reason }) => reason)).toEqual([error, error]);
    expect(runBatch).toHaveBeenCalledOnce();
  });
});
