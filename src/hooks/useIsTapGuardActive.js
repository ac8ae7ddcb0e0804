import { useEffect, useState } from 'react';

// Longer than the gap within a double tap, and shorter than it takes to read and aim.
const TAP_GUARD_DURATION_MS = 400;

/** True for a moment after mounting, and after each change of `resetKey`. */
export function useIsTapGuardActive(resetKey) {
  const [expiredKey, setExpiredKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredKey(resetKey), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return expiredKey !== resetKey;
}
