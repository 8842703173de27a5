import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';
import { dismissToast, useToastStore, type ToastMessage } from '../../stores/toast';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { DarkTheme } from '../../theme/ThemeProvider';
import { joinDetails } from '../../utils/text';
import { Icon, type IconName } from './Icon';
import { useIsCovered } from './overlay/useIsCovered';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePhoneAnnouncement } from './usePhoneAnnouncement';

const VISIBLE_DURATION_MS = 4500;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const ICON_BY_TONE: Record<ToastMessage['tone'], IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
};

function ToastCard({ tone, text, detail, onPress }: ToastMessage): ReactNode {
  const styles = useStyles();
  const maxWidth = Math.min(sizes.cardScreen, useWindowDimensions().width - 2 * spacing.lg);
  const content = (
    <>
      <Icon name={ICON_BY_TONE[tone]} color={tone} size={sizes.iconLarge} />
      <View style={styles.lines}>
        <Text variant="label">{text}</Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
    </>
  );
  if (!onPress) return <View style={[styles.card, { maxWidth }]}>{content}</View>;
  return (
    <Touchable
      style={[styles.card, styles.pressableCard, { maxWidth }]}
      onPress={() => {
        dismissToast();
        onPress();
      }}
    >
      {content}
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props }) => (
    <DarkTheme>
      <ToastCard {...(props as ToastMessage)} />
    </DarkTheme>
  ),
  none: () => null,
};

function VisibleToast({
  toast,
  position,
}: {
  toast: ToastMessage;
  position: ToastPosition;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    Toast.show({
      type: 'message',
      props: toast,
      autoHide: false,
      onHide: dismissToast,
    });
  }, [toast]);
  usePhoneAnnouncement(joinDetails(toast.text, toast.detail));
  return (
    <Toast
      config={TOAST_CONFIG}
      type="none"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      position={position}
      topOffset={insets.top + spacing.md}
      bottomOffset={insets.bottom + sizes.bottomBar + spacing.md}
    />
  );
}

/**
 * Shows the current toast unless `isCovered`. The root and every overlay have one, so a toast is
 * neither covered by an overlay nor closed with it.
 */
export function ToastRegion({
  isCovered,
  position,
}: {
  isCovered: boolean;
  position: ToastPosition;
}): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => (isCovered ? null : state.toast));

  return (
    <View
      role="status"
      style={[styles.host, toast?.onPress ? styles.interactive : styles.passThrough]}
    >
      {toast && <VisibleToast toast={toast} position={position} />}
    </View>
  );
}

/** The root's toast region, below all overlays. It leaves the screen's header uncovered. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  // The library's timeout would restart whenever an overlay moves the toast to another region.
  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(dismissToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return <ToastRegion isCovered={useIsCovered()} position="bottom" />;
}

const useStyles = defineStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', inset: 0 },
  interactive: { pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.track,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  lines: { flexShrink: 1 },
  pressableCard: { pointerEvents: 'auto' },
}));
