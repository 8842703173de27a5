import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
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
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
    >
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
        topInset={insets.top}
        // The gap also keeps the sheet's position above 0. The library ignores a move to 0 when
        // the container shrinks, which would leave the sheet's buttons below the screen.
        maxDynamicContentSize={containerHeight - insets.top - spacing.xxl}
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
