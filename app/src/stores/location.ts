import { create } from 'zustand';

/** Lets services work with URLs, which only the navigation layer can map to screens. */
interface LocationState {
  /** The path of the focused screen, below the app's base path. */
  currentPath: string | null;
  /** A path that the navigator opens after its next render, when a building switch has applied. */
  requestedPath: string | null;
}

export const useLocationStore = create<LocationState>(() => ({
  currentPath: null,
  requestedPath: null,
}));
