import { findChromium } from '@lintel/dev/server/chromium';

export function getChromiumLaunchOptions() {
  // A service worker does not register on a self-signed origin without this flag.
  return { executablePath: findChromium(), args: ['--ignore-certificate-errors', '--disable-gpu'] };
}
