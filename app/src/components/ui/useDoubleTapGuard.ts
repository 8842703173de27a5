import { useEffect, useState } from 'react';

/** The longest default of the platforms, which is that of Windows. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * True after each new `contentKey`, the first included, for as long as the second tap of a double
 * tap could hit the content that the first one brought on screen. Undefined disables the guard.
 */
export function useDoubleTapGuard(contentKey: string | number | undefined): boolean {
  const [settledKey, setSettledKey] = useState<typeof contentKey>();
  useEffect(() => {
    const timeout = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return contentKey !== undefined && contentKey !== settledKey;
}
