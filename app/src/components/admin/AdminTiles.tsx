import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useFontScale } from '../../theme/useFontScale';
import { ActionTile } from '../ui/ActionTile';
import { Grid } from '../ui/Grid';
import type { AdminLink } from './admin-entries';

/** Above this font scale, three labels no longer fit side by side on a phone. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function AdminTiles({ links }: { links: AdminLink[] }): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  return (
    <Grid columnCount={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3}>
      {links.map(({ screen, labelKey, icon, tone }) => (
        <ActionTile
          key={screen}
          icon={icon}
          tone={tone}
          label={t(labelKey)}
          onPress={() => navigateTo(screen)}
        />
      ))}
    </Grid>
  );
}
