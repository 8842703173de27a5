import { create } from 'zustand';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Belongs to the device, so it also applies while signed out. */
export const useAppearanceStore = create<{ theme: ThemePreference }>(() => ({ theme: 'system' }));
