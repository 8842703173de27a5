import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '../ui/keyboard';
import { Column } from '../ui/Stack';

/** A full-height screen whose bottom edge stays above the home bar, or above the keyboard. */
export function KeyboardSafeFrame({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so the offset takes that inset back while it is open.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.frame}>
      <Column gap="none" fills style={{ paddingTop: top, paddingBottom: bottom }}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
