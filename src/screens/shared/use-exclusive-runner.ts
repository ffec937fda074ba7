import { useRef } from 'react';

type RunExclusively = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs a task unless one is running, so that a double tap acts once. */
export function useExclusiveRunner(): RunExclusively {
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  return async (task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await task().finally(() => {
      isRunningRef.current = false;
    });
  };
}
