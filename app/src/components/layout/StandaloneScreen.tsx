import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Column } from '../ui/Stack';

/** One scrolling column, for a screen that has no tab bar or sidebar. */
export function StandaloneScreen({
  isWide,
  children,
}: PropsWithChildren<{ isWide?: boolean }>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column style={[styles.column, isWide && styles.wide, isCompact && styles.fullHeight]}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

/** The last child of a `StandaloneScreen`. On a phone it sits at the bottom, within thumb reach. */
export function ScreenActions({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="sm" style={styles.actions}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  column: { width: '100%', maxWidth: sizes.dialog, paddingVertical: spacing.xl },
  wide: { maxWidth: sizes.narrowContent },
  fullHeight: { flexGrow: 1, paddingVertical: 0 },
  actions: { marginTop: 'auto', paddingTop: spacing.md },
});
