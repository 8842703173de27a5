import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPorts } from '../../../ports';
import { defineStyles } from '../../../theme/define-styles';
import { KeyboardAvoidingView } from '../keyboard';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';

/** Puts `children` over a backdrop, clear of the keyboard. */
export function ModalLayer({ children, ...windowProps }: ModalWindowProps): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const isGuarded = useDoubleTapGuard(windowProps.label);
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
      {/* The second tap of a double tap would otherwise confirm the sheet, or close it. */}
      {isGuarded && (
        <View
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onFocus={getPorts().focusManager?.focusDialog}
          onStartShouldSetResponder={() => true}
        />
      )}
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
