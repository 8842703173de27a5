import type { Unsubscribe } from '../../ports';

/** One per open overlay; the last is the topmost. */
const listeners: (() => void)[] = [];

function getCurrentIndex(): number {
  return navigation.currentEntry?.index ?? 0;
}

/** A Back that leaves the document cannot be cancelled, so its first entry gets a duplicate. */
function duplicateFirstEntry(): void {
  const firstIndex = getCurrentIndex();
  if (navigation.entries()[firstIndex - 1]?.sameDocument) return;
  // React Navigation identifies an entry by its state, so it takes the two for one.
  history.pushState(history.state, '');

  function skipFirstEntry(): void {
    if (getCurrentIndex() !== firstIndex) return;
    window.removeEventListener('popstate', skipFirstEntry);
    history.back();
  }
  window.addEventListener('popstate', skipFirstEntry);
}

function cancelBack(event: NavigateEvent): void {
  const listener = listeners.at(-1);
  const isBack = event.navigationType === 'traverse' && event.destination.index < getCurrentIndex();
  // React Navigation also traverses the history, after it has closed a screen.
  if (!listener || !isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  listener();
}

/** Uses the Navigation API, which lets a page cancel one Back per interaction of the user. */
export function createBackInterceptor(): (listener: () => void) => Unsubscribe {
  let isAfterTraversal = false;
  window.addEventListener('popstate', () => (isAfterTraversal = true));
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, () => (isAfterTraversal = false), { capture: true });
  }

  return (listener) => {
    // "Discard your changes?" opens while React Navigation undoes a Back, which a push would break.
    if (!isAfterTraversal) duplicateFirstEntry();
    navigation.addEventListener('navigate', cancelBack);
    listeners.push(listener);
    return () => void listeners.splice(listeners.indexOf(listener), 1);
  };
}
