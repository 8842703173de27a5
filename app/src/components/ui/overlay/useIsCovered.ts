import { createContext, useEffect, useId } from 'react';
import { create } from 'zustand';

/** The root and the open overlays, from the lowest to the topmost. */
const useLayerStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether another overlay has opened above the enclosing one. */
export const IsCoveredContext = createContext(false);

export function hasOpenOverlay(): boolean {
  return useLayerStore.getState().ids.length > 1;
}

/** Registers the caller as a layer, and returns whether another has opened above it. */
export function useIsCovered(): boolean {
  const layerId = useId();
  useEffect(() => {
    useLayerStore.setState(({ ids }) => ({ ids: [...ids, layerId] }));
    return () => useLayerStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== layerId) }));
  }, [layerId]);
  return useLayerStore(({ ids }) => ids.slice(0, -1).includes(layerId));
}
