import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { defineStyles } from '../../../theme/define-styles';
import { ToastRegion } from '../ToastHost';
import { useIsCovered } from './useIsCovered';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  onShow?(): void;
  onClose(): void;
}

/** Puts `children` over a backdrop. `Modal` provides the focus trap, Escape and Android's Back. */
export function ModalLayer({ label, onShow, onClose, children }: ModalLayerProps): ReactNode {
  const styles = useStyles();
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Phones hide a covered modal from screen readers by themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {/* Takes the first focus: focusing a control of the sliding sheet would scroll the page. */}
        <View
          tabIndex={-1}
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
          {children}
        </KeyboardAvoidingView>
        <ToastRegion isCovered={isCovered} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  container: { flex: 1 },
}));
