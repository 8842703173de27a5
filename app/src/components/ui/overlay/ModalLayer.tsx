import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPorts } from '../../../ports';
import { defineStyles } from '../../../theme/define-styles';
import { KeyboardAvoidingView } from '../keyboard';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';

/** Puts `children` over a backdrop, clear of the keyboard. */
export function ModalLayer({ children, ...windowProps }: ModalWindowProps): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <ModalWindow {...windowProps}>
      {/* Takes the first focus: focusing a control of the sliding sheet would scroll the page. */}
      <View
        tabIndex={-1}
        style={styles.backdrop}
        onFocus={getPorts().focusManager?.focusDialog}
        onStartShouldSetResponder={() => true}
        onResponderRelease={windowProps.onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </ModalWindow>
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
