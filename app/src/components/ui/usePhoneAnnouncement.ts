import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `text` whenever it or `id` changes. Call it beside a browser's
 * live region: the `alert` and `status` roles are silent on phones, and so is `aria-live` on iOS.
 */
export function usePhoneAnnouncement(text: string | undefined, id?: string): void {
  useEffect(() => {
    if (!text || Platform.OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [id, text]);
}
