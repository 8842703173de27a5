import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useLayout } from '../../theme/useLayout';
import { RoomNowTile } from '../bookings/RoomNowTile';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileGrid } from '../ui/ActionTileGrid';
import { Section } from '../ui/Section';
import { subjectIcons } from '../ui/subject-icons';

export function QuickTiles(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const tiles = (
    <ActionTileGrid>
      <RoomNowTile />
      <ActionTile
        {...subjectIcons.help}
        label={t('help.form.title')}
        onPress={() => navigateTo('NewHelpRequest')}
      />
      <ActionTile
        {...subjectIcons.feedback}
        label={t('feedback.title')}
        onPress={() => navigateTo('Feedback')}
      />
      <ActionTile
        {...subjectIcons.documents}
        label={t('documents.title')}
        onPress={() => navigateTo('Documents')}
      />
    </ActionTileGrid>
  );
  // Beside "Today", a heading keeps the tops of the two columns level.
  return isCompact ? tiles : <Section title={t('home.quickActions')}>{tiles}</Section>;
}
