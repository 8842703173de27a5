import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { Icon } from '../../components/ui/Icon';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Logo } from '../../components/ui/Logo';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { navigateTo, type ScreenName } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { PaletteButton } from '../palette/PaletteButton';
import { adminEntries, tabEntries, type MenuEntry } from './menu';
import { MenuLink } from './MenuLink';

export function Sidebar({
  ancestry,
  isRail,
}: {
  ancestry: ScreenName[];
  isRail: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const building = useBuilding();
  const activeName = ancestry.find((name) =>
    [...tabEntries, ...adminEntries].some((entry) => entry.name === name),
  );

  function renderLinks(entries: MenuEntry[]): ReactNode {
    return (
      <Column gap={isRail ? 'sm' : 'xxs'}>
        {entries.map((entry) => (
          <MenuLink
            key={entry.name}
            entry={entry}
            isActive={entry.name === activeName}
            isStacked={isRail}
          />
        ))}
      </Column>
    );
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[
        styles.sidebar,
        isRail && styles.rail,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, isRail && styles.railContent]}>
        <Row justify={isRail ? 'center' : 'flex-start'} style={styles.block}>
          <Logo size={sizes.tile} />
          {!isRail && <Text variant="heading">{t('common.appName')}</Text>}
        </Row>
        {!isRail && (
          <Touchable
            aria-label={t('buildings.switchFrom', { name: building.name })}
            onPress={() => navigateTo('BuildingChoice')}
            style={styles.building}
          >
            <ItemSummary
              title={building.name}
              detail={building.addressLabel}
              trailing={<Icon name="chevron-expand" color="secondary" />}
            />
          </Touchable>
        )}
        {Platform.OS === 'web' && <PaletteButton isRail={isRail} />}
        {renderLinks(tabEntries)}
        {building.role === 'manager' && (
          <Column gap="none">
            <Text variant="overline" isCentered={isRail} style={styles.block}>
              {t('admin.title')}
            </Text>
            {renderLinks(adminEntries)}
          </Column>
        )}
        {!isRail && (
          <View style={[styles.block, styles.user]}>
            <ItemSummary
              leading={<UserAvatar user={user} />}
              title={user.displayName}
              detail={t(`members.roles.${building.role}`)}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  sidebar: {
    width: sizes.sidebar,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  rail: { width: sizes.rail },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  railContent: { paddingHorizontal: 0 },
  block: { padding: spacing.sm },
  building: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  user: { marginTop: 'auto' },
}));
