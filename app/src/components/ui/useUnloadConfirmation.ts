import { useEffect } from 'react';
import { getPorts } from '../../ports';

/** While `isEnabled`, a browser asks before it reloads or closes the page. */
export function useUnloadConfirmation(isEnabled = false): void {
  useEffect(() => (isEnabled ? getPorts().confirmUnload?.() : undefined), [isEnabled]);
}
