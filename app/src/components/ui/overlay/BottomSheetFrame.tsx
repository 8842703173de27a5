import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../../theme/define-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useFocusedFieldReveal } from './useFocusedFieldReveal';

const ANIMATION = { duration: 220 };

interface BottomSheetFrameProps {
  canSwipeToClose: boolean;
  onClose(): void;
}

/** Replaces the library's handle, whose slider role has no value. */
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function BottomSheetFrame({
  canSwipeToClose,
  onClose,
  children,
}: PropsWithChildren<BottomSheetFrameProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, revealFocusedField } = useFocusedFieldReveal();
  return (
    <View style={styles.container}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backgroundComponent={null}
        handleComponent={Handle}
        enablePanDownToClose={canSwipeToClose}
        // Dragging the content would compete with pickers and text selection.
        enableContentPanningGesture={false}
        // Unless detached, the container hides its overflow, and a browser then scrolls it to
        // reach a focused control, which moves the sheet's header off the screen.
        detached={Platform.OS === 'web'}
        // A detached sheet would leave a gap below it.
        enableOverDrag={Platform.OS !== 'web'}
        topInset={insets.top + spacing.xxl}
        onClose={onClose}
        style={styles.sheet}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
        >
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.tile,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
}));
