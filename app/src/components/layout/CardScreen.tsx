import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '../../hooks/usePageTitle';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { KeyboardAwareScrollView } from '../ui/keyboard';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { OfflineBanner } from './OfflineBanner';

interface CardScreenProps extends PropsWithChildren, Partial<Pick<IconTileProps, 'icon' | 'tone'>> {
  title: string;
  /** The browser tab's title, if it differs from `title`. */
  pageTitle?: string;
  subtitle?: string;
}

/** One centered card, for the screens outside a building. Without `icon`, it shows the logo. */
export function CardScreen({
  title,
  pageTitle,
  subtitle,
  icon,
  tone,
  children,
}: CardScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  usePageTitle(pageTitle ?? title);

  return (
    <LinearGradient
      colors={[colors.accentWash, colors.page]}
      style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <KeyboardAwareScrollView
        bottomOffset={2 * sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="lg" style={[styles.card, isCompact && styles.compactCard]}>
          <Column gap="sm" align="center" style={styles.header}>
            {icon && <IconTile icon={icon} tone={tone} isLarge />}
            <Row style={styles.titleRow}>
              {!icon && <Logo size={sizes.touchTarget} />}
              <Text variant="title" headingLevel={1} isCentered>
                {title}
              </Text>
            </Row>
            {Boolean(subtitle) && (
              <Text color="secondary" isCentered>
                {subtitle}
              </Text>
            )}
          </Column>
          <OfflineBanner text={t('common.offline')} />
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const useStyles = defineStyles(({ colors, shadows }) => ({
  page: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: sizes.cardScreen,
    padding: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  compactCard: { paddingHorizontal: spacing.xl },
  header: { paddingBottom: spacing.xs },
  titleRow: { maxWidth: '100%' },
}));
