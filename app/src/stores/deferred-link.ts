import { create } from 'zustand';

interface DeferredLink {
  /** The URL path that was opened before signing in or choosing a building. */
  path: string | null;
}

export const useDeferredLinkStore = create<DeferredLink>(() => ({ path: null }));

export function useHasDeferredInvite(): boolean {
  return useDeferredLinkStore(({ path }) => path?.split('/').includes('join') ?? false);
}
