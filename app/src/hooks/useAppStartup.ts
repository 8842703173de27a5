import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { getPorts } from '../ports';
import { restoreState, startServices } from '../services/lifecycle';
import { fontAssets } from '../theme/fonts';

/** Runs the background services; returns true once stored state and fonts are loaded. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const stopServices = startServices();
    void restoreState()
      .catch(getPorts().reportError)
      .then(() => setIsRestored(true));
    return stopServices;
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
