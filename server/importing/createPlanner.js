import { AppError } from '@hopword/core';
import { Piscina } from 'piscina';
import { createParseError } from './errors.js';

const MAX_THREAD_COUNT = 2;
// Far above what a file needs, but under a limit V8 collects garbage sooner.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 16 };
const PLAN_TIMEOUT_MS = 30_000;
// Short, so that a thread returns its memory before the main thread needs it to store the plan.
const THREAD_IDLE_TIMEOUT_MS = 500;

/**
 * Runs `planImport` on worker threads, so that a large file does not block redirects. Threads
 * start on demand, and an idle one does not keep the process alive.
 */
export function createPlanner({ logger }) {
  const pool = new Piscina({
    filename: new URL('./plannerWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    resourceLimits: HEAP_LIMITS,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    // A thread that waits on Atomics collects no garbage between files.
    atomics: 'disabled',
  });
  pool.on('error', (error) => logger.error({ error }, 'Import thread failed'));

  async function runTask(task) {
    try {
      return await pool.run(task, { signal: AbortSignal.timeout(PLAN_TIMEOUT_MS) });
    } catch (error) {
      if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw createParseError('The file is too much to read at once. Split it into smaller files.');
    }
  }

  return {
    /** Resolves to `{ batches, reportJson }`. */
    async createPlan(task) {
      const { plan, failure } = await runTask(task);
      if (failure) throw new AppError(failure.code, failure.message, failure.details);
      return plan;
    },
  };
}
