import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open overlays, from the lowest to the topmost. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers the calling overlay, and returns whether another has opened above it. */
export function useIsCovered(): boolean {
  const overlayId = useId();
  useEffect(() => {
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, overlayId] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== overlayId) }));
  }, [overlayId]);
  return useOverlayStore(({ ids }) => ids.slice(0, -1).includes(overlayId));
}
