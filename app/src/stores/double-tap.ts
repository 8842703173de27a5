import { create } from 'zustand';

/** The longest double-click interval among the platforms' defaults, plus the second press. */
const DOUBLE_TAP_DURATION_MS = 600;

interface Point {
  x: number;
  y: number;
}

/** `blockedPoint` is where a tap is ignored, in window coordinates. */
export const useDoubleTapStore = create<{ blockedPoint?: Point }>(() => ({}));

let recentPoint: Point | undefined;
let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

export function recordTap(point: Point): void {
  // Otherwise repeated taps would keep their own point blocked.
  if (useDoubleTapStore.getState().blockedPoint) return;
  recentPoint = point;
  clearTimeout(expiryTimeout);
  expiryTimeout = setTimeout(() => {
    recentPoint = undefined;
    useDoubleTapStore.setState({ blockedPoint: undefined });
  }, DOUBLE_TAP_DURATION_MS);
}

/** For a change that can put another control under the finger. Without a recent tap it does nothing. */
export function blockSecondTap(): void {
  useDoubleTapStore.setState({ blockedPoint: recentPoint });
}
