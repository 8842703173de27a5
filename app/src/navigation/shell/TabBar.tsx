import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/ui/Stack';
import type { ScreenName } from '../../services/navigation';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { tabEntries } from './menu';
import { MenuLink } from './MenuLink';

export function TabBar({ ancestry }: { ancestry: ScreenName[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {tabEntries.map((entry) => (
        <Column key={entry.name} fills>
          <MenuLink entry={entry} isActive={ancestry.includes(entry.name)} isStacked />
        </Column>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    // Content scrolls behind the rounded corners; a screen's bottom padding exceeds this overlap.
    marginTop: -spacing.xl,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
