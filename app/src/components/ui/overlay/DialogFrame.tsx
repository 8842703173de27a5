import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../../theme/define-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useFocusedFieldReveal } from './useFocusedFieldReveal';
import { IsCoveredContext } from './useIsCovered';

/** At the same width, the dialog above would look like a stripe across the covered one. */
const COVERED_SCALE = 0.9;

export function DialogFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useDialogStyles();
  const scale = use(IsCoveredContext) ? COVERED_SCALE : 1;
  const { top, bottom } = useSafeAreaInsets();
  const { scrollViewRef, contentRef, revealFocusedField } = useFocusedFieldReveal();
  return (
    <View style={[styles.container, { paddingVertical: Math.max(top, bottom, spacing.xxl) }]}>
      <View style={[styles.dialog, { transform: [{ scale }] }]}>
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
