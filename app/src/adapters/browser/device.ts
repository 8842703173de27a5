import type { Device } from '@lintel/core/contract/account-security';
import Bowser from 'bowser';

export function describeBrowser(): Device {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return { type: 'browser', name: [browser.name, os.name].filter(Boolean).join(' · ') };
}
