import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { Unsubscribe } from '../ports';

export const useClockStore = create(() => ({ now: new Date() }));

export function startClock(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function updateClock(): void {
    useClockStore.setState({ now: new Date() });
    clearTimeout(timer);
    timer = setTimeout(updateClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  updateClock();
  // Timers do not run while the app is in the background.
  const subscription = AppState.addEventListener('change', updateClock);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
