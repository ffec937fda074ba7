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

/** Works like `plans.map(mapPlan)`, but yields between batches. */
export async function mapPlans<Input, Output>(
  plans: readonly Input[],
  mapPlan: (plan: Input, index: number) => Output,
  onProgress?: ProgressListener,
): Promise<Output[]> {
  const results: Output[] = [];
  const mapBatch = (batch: Input[]): void => {
    for (const plan of batch) results.push(mapPlan(plan, results.length));
  };
  await processInBatches(plans, PLAN_BATCH_SIZE, mapBatch, onProgress);
  return results;
}
