import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { create } from 'zustand';

interface PortalEntry {
  content: ReactNode;
  /** The host's `resetKey` when `content` was rendered. */
  resetKey: string;
}

/** In the order of mounting. */
const usePortalStore = create<Record<string, PortalEntry>>(() => ({}));

const ResetKeyContext = createContext('');

function removeEntry(portalId: string): void {
  const entries = { ...usePortalStore.getState() };
  delete entries[portalId];
  usePortalStore.setState(entries, true);
}

/**
 * Renders every `Portal` above `children`. A new `resetKey` unmounts them at once: they would
 * otherwise render once more without the user or building that their screens require.
 */
export function PortalHost({
  resetKey,
  children,
}: PropsWithChildren<{ resetKey: string }>): ReactNode {
  const entries = Object.entries(usePortalStore());
  return (
    <ResetKeyContext value={resetKey}>
      {children}
      {entries.map(([portalId, entry]) => (
        <Fragment key={portalId}>{entry.resetKey === resetKey && entry.content}</Fragment>
      ))}
    </ResetKeyContext>
  );
}

/** Renders `children` in the `PortalHost`, with its contexts, one commit later. */
export function Portal({ children }: PropsWithChildren): ReactNode {
  const portalId = useId();
  const resetKey = use(ResetKeyContext);
  // A layout effect, so that both commits precede the next frame and the next keystroke.
  useLayoutEffect(() => {
    usePortalStore.setState({ [portalId]: { content: children, resetKey } });
  }, [portalId, children, resetKey]);
  useLayoutEffect(() => () => removeEntry(portalId), [portalId]);
  return null;
}
