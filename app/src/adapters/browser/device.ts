import type { Device } from '@lintel/core/contract/account-security';
import Bowser from 'bowser';

export function describeBrowser(): Device {
  // Bowser throws on an empty string, which a privacy setting can make of the user agent.
  if (!navigator.userAgent) return { type: 'browser', name: '' };
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return { type: 'browser', name: [browser.name, os.name].filter(Boolean).join(' · ') };
}
