import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ScreenName } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { defineStyles } from '../../theme/define-styles';
import { sizes, spacing } from '../../theme/metrics';
import { adminEntries, sidebarScreenNames, tabEntries, type MenuEntry } from './menu';
import { MenuLink } from './MenuLink';
import { SidebarHeader } from './SidebarHeader';

/** The height of everything but the links, with the full header and the user. */
const FRAME_HEIGHT = 330;
const LINK_HEIGHT = { rail: 56, sidebar: sizes.touchTarget + spacing.xxs };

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
  const isManager = building.role === 'manager';
  const linkCount = tabEntries.length + (isManager ? adminEntries.length : 0);
  const fullHeight = FRAME_HEIGHT + linkCount * LINK_HEIGHT[isRail ? 'rail' : 'sidebar'];
  const isDense = useWindowDimensions().height < fullHeight;
  const activeName = ancestry.find((name) => sidebarScreenNames.includes(name));

  function renderLinks(entries: MenuEntry[]): ReactNode {
    return (
      <Column gap={isRail ? 'sm' : 'xxs'} style={isDense && !isRail && styles.denseLinks}>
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
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isRail && styles.railContent,
          isDense && styles.denseContent,
        ]}
      >
        <SidebarHeader isRail={isRail} isDense={isDense} />
        {renderLinks(tabEntries)}
        {isManager && (
          <Column gap="none">
            <Text variant="overline" isCentered={isRail} style={styles.block}>
              {t('admin.title')}
            </Text>
            {renderLinks(adminEntries)}
          </Column>
        )}
        {!isRail && !isDense && (
          <Row style={[styles.block, styles.user]}>
            <UserAvatar user={user} />
            <Column gap="none" fills>
              <Text variant="strong" numberOfLines={1}>
                {user.displayName}
              </Text>
              <Text variant="detail">{t(`members.roles.${building.role}`)}</Text>
            </Column>
          </Row>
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
  denseContent: { gap: spacing.xs, paddingVertical: spacing.sm },
  denseLinks: { gap: 0 },
  block: { padding: spacing.sm },
  user: { marginTop: 'auto' },
}));
