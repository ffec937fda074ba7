import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A flag that stays set for the length of a double tap. */
export function useTapGuard(): [isActive: boolean, activate: () => void] {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive]);

  return [isActive, () => setIsActive(true)];
}
