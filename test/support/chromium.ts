import { findChromium } from '@lintel/dev/server/chromium';

const DISABLED_FEATURES = [
  // These preload the address bar's popups, at about one second of CPU per browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A spare renderer belongs to one context, which closes without using it.
  'SpareRendererForSitePerProcess',
  // The flag replaces Playwright's own list, so these repeat the entries that matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export function getChromiumLaunchOptions(extraArgs: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      // A service worker does not register on a self-signed origin without this flag.
      '--ignore-certificate-errors',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...extraArgs,
    ],
  };
}
