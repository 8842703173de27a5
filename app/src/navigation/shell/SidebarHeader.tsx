import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Logo } from '../../components/ui/Logo';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { PaletteButton } from '../palette/PaletteButton';

function BuildingButton({ isDense }: { isDense: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, addressLabel } = useBuilding();
  return (
    <Touchable
      aria-label={t('buildings.switchFrom', { name })}
      onPress={() => navigateTo('BuildingChoice')}
      style={[styles.building, isDense ? styles.denseBuilding : styles.outlinedBuilding]}
    >
      {isDense && <Logo size={sizes.tileSmall} />}
      <Column gap="none" fills>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {!isDense && (
          <Text variant="detail" numberOfLines={1}>
            {addressLabel}
          </Text>
        )}
      </Column>
      <Icon name="chevron-expand" color="secondary" />
    </Touchable>
  );
}

interface SidebarHeaderProps {
  isRail: boolean;
  /** Takes a single row. */
  isDense: boolean;
}

/** The logo, the current building and Search. */
export function SidebarHeader({ isRail, isDense }: SidebarHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const searchVariant = isDense ? 'icon' : 'field';
  return (
    <Column gap="sm" style={isDense && !isRail && styles.row}>
      {!isDense && (
        <Row justify={isRail ? 'center' : 'flex-start'} style={styles.logo}>
          <Logo size={sizes.tile} />
          {!isRail && <Text variant="heading">{t('common.appName')}</Text>}
        </Row>
      )}
      {!isRail && <BuildingButton isDense={isDense} />}
      {Platform.OS === 'web' && <PaletteButton variant={isRail ? 'stacked' : searchVariant} />}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  logo: { padding: spacing.sm },
  building: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  outlinedBuilding: { padding: spacing.md, borderWidth: 1, borderColor: colors.hairline },
  denseBuilding: { flex: 1, paddingHorizontal: spacing.sm },
}));
