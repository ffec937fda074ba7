import type { FakeStorage, StorageCall } from './fake-storage';

/**
 * - `failure`: the step throws before it takes effect, so a batch stops there.
 * - `applied-failure`: the write takes effect and then throws. At a key of a batch, only that key
 *   is left unchanged, as on iOS.
 * - `kill`: neither the step nor any later one takes effect.
 */
const FAULT_KINDS = ['failure', 'applied-failure', 'kill'] as const;

export interface Fault {
  /** Counts every storage call, and every key of a batch write. */
  stepIndex: number;
  kind: (typeof FAULT_KINDS)[number];
}

/** Runs `operation` with `faults` injected into `storage`, and counts the steps that it reached. */
export async function runWithFaults(
  storage: FakeStorage,
  faults: readonly Fault[],
  operation: () => Promise<unknown>,
) {
  let stepCount = 0;
  let isKilled = false;

  function beginStep(batchKey?: string) {
    if (isKilled) throw new Error('Injected kill');
    const kind = faults.find((fault) => fault.stepIndex === stepCount)?.kind;
    stepCount += 1;
    isKilled = kind === 'kill';
    if (kind === 'applied-failure') failAfterWrite(storage, batchKey);
    else if (kind) throw new Error(`Injected ${kind}`);
  }

  storage.interceptBatchKey = beginStep;
  storage.interceptCall = () => {
    storage.interceptWriteResult = null;
    beginStep();
  };
  const [{ status }] = await Promise.allSettled([operation()]);
  storage.interceptCall = storage.interceptBatchKey = storage.interceptWriteResult = null;
  return { stepCount, isKilled, hasSucceeded: status === 'fulfilled' };
}

function failAfterWrite(storage: FakeStorage, skippedKey: string | undefined) {
  const previousValues = new Map(storage.values);
  storage.interceptWriteResult = () => {
    if (skippedKey !== undefined) {
      const previousValue = previousValues.get(skippedKey);
      if (previousValue === undefined) storage.values.delete(skippedKey);
      else storage.values.set(skippedKey, previousValue);
    }
    throw new Error('Injected applied-failure');
  };
}

/** Calls `run` with every sequence of up to `maxFaultCount` faults. `run` returns its step count. */
export async function enumerateFaults(
  maxFaultCount: number,
  run: (faults: Fault[]) => Promise<number>,
  faults: Fault[] = [],
) {
  const stepCount = await run(faults);
  if (faults.length === maxFaultCount) return;
  const firstStepIndex = (faults.at(-1)?.stepIndex ?? -1) + 1;
  for (let stepIndex = firstStepIndex; stepIndex < stepCount; stepIndex += 1) {
    for (const kind of FAULT_KINDS) {
      await enumerateFaults(maxFaultCount, run, [...faults, { stepIndex, kind }]);
    }
  }
}

/** Fails every call of `method` that includes `key`, until `interceptCall` is reset. */
export function failCalls(storage: FakeStorage, method: StorageCall['method'], key: string) {
  storage.interceptCall = (call) => {
    if (call.method === method && call.keys.includes(key)) throw new Error('Injected failure');
  };
}
