import { AppError } from '@hopword/core';
import { planImport } from './planImport.js';

const BATCH_SIZE = 2000;

function serializeBatches(records) {
  return Array.from({ length: Math.ceil(records.length / BATCH_SIZE) }, (_, index) =>
    JSON.stringify(records.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );
}

/** Returns the plan as JSON text in batches, so that the main thread never decodes it at once. */
export default async function runPlanTask(task) {
  try {
    const { records, report } = await planImport(task);
    const batches = Object.fromEntries(
      Object.entries(records).map(([table, rows]) => [table, serializeBatches(rows)]),
    );
    return { plan: { batches, reportJson: JSON.stringify(report) } };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    // An error loses its class and its fields between threads.
    return { failure: { code: error.code, message: error.message, details: error.details } };
  }
}
