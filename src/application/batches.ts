import { chunk } from 'es-toolkit/array';

/** The number of plans to validate, copy or serialize between two yields. */
const PLAN_BATCH_SIZE = 10;

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets pending input and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Processes `values` in batches, and yields between them so that the interface stays responsive. */
export async function processInBatches<Value>(
  values: readonly Value[],
  batchSize: number,
  processBatch: (batch: Value[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = chunk(values, batchSize);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await yieldToEventLoop();
    await processBatch(batch);
    onProgress?.((index + 1) / batches.length);
  }
}

/** Returns the listener for one phase of an operation, which spans the fractions `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start * (1 - fraction) + end * fraction);
}

/** Works like `values.map(mapValue)`, but yields between batches. */
export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  batchSize: number,
  mapValue: (value: Value, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  const mapBatch = (batch: Value[]): void => {
    for (const value of batch) results.push(mapValue(value, results.length));
  };
  await processInBatches(values, batchSize, mapBatch, onProgress);
  return results;
}

export function mapPlans<Value, Result>(
  plans: readonly Value[],
  mapPlan: (plan: Value, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  return mapInBatches(plans, PLAN_BATCH_SIZE, mapPlan, onProgress);
}
