import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from './Portal';

interface PortalModalProps extends PropsWithChildren {
  isCovered: boolean;
  onClose(): void;
}

function moveVoiceOverFocus(view: View | null): void {
  if (view) requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'));
}

/**
 * Replaces `Modal` on iOS, where that is a view controller. One that unmounts while it presents
 * another modal or a system picker stays on screen, empty, and blocks all touches; and one cannot
 * open while another is closing. See https://github.com/react/react-native/issues/54856.
 */
export function PortalModal({ isCovered, onClose, children }: PortalModalProps): ReactNode {
  const navigation = use(NavigationContext);
  // A covered field would keep the focus.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View
          ref={moveVoiceOverFocus}
          accessibilityViewIsModal={!isCovered}
          onAccessibilityEscape={onClose}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </NavigationContext>
    </Portal>
  );
}
