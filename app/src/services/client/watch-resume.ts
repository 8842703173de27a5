import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../../ports';

/** Calls `listener` when the app returns to the foreground, or the device comes back online. */
export function watchResume(listener: () => void): Unsubscribe {
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => {
      if (isActive) listener();
    }),
  );
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
