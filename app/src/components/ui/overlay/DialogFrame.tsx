import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { defineStyles } from '../../../theme/define-styles';
import { radii, sizes, spacing } from '../../../theme/metrics';

export function DialogFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useDialogStyles();
  return (
    <View style={styles.container}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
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
