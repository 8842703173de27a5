import { NavigationContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getPorts } from '../../../ports';
import { blockSecondTap } from '../../../stores/double-tap';
import { useLayoutLock } from '../../../theme/useLayout';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { ToastRegion } from '../ToastHost';
import { PortalModal } from './PortalModal';
import { IsCoveredContext, useIsCovered } from './useIsCovered';

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  /** Not called on iOS. */
  onShow?(): void;
  /** Called for Back, Escape and VoiceOver's escape gesture, and when the screen loses focus. */
  onClose(): void;
}

/** A transparent window above everything else, which traps the focus while it is mounted. */
export function ModalWindow({ label, onShow, onClose, children }: ModalWindowProps): ReactNode {
  const navigation = use(NavigationContext);
  const isCovered = useIsCovered();
  const requestClose = useEffectEvent(onClose);

  // Another layout can unmount the component that opened this window, with all that was typed.
  useLayoutLock();
  // A screen stays mounted behind the next one, which its modal would cover.
  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);
  useEffect(() => getPorts().interceptBack?.(() => requestClose()), []);
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [label]);

  const content = (
    <GestureHandlerRootView>
      <DoubleTapGuard>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
        <ToastRegion position="top" isCovered={isCovered} />
      </DoubleTapGuard>
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    return (
      <PortalModal isCovered={isCovered} onClose={onClose}>
        {content}
      </PortalModal>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Android hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onShow={onShow}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
