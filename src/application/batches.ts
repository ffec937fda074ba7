import { chunk } from 'es-toolkit/array';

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
