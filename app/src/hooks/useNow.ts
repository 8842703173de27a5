import { useClockStore } from '../stores/clock';

/** The current time; updates on every full minute and when the app returns to the foreground. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}
