import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../../theme/define-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useFocusedFieldReveal } from './useFocusedFieldReveal';

export function DialogFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useDialogStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { scrollViewRef, contentRef, revealFocusedField } = useFocusedFieldReveal();
  return (
    <View style={[styles.container, { paddingVertical: Math.max(top, bottom, spacing.xxl) }]}>
      <View style={styles.dialog}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
        >
          <View ref={contentRef} style={styles.content}>
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

export const useDialogStyles = defineStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: sizes.dialog,
    maxWidth: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { padding: spacing.xxl },
}));
