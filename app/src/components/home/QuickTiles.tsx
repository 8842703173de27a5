import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { subjectTones } from '../../theme/colors';
import { useLayout } from '../../theme/useLayout';
import { RoomNowTile } from '../bookings/RoomNowTile';
import { FEEDBACK_ICON } from '../feedback/feedback-appearance';
import { HELP_ICON } from '../help/help-summary';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileGrid } from '../ui/ActionTileGrid';
import { Section } from '../ui/Section';

export function QuickTiles(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const tiles = (
    <ActionTileGrid>
      <RoomNowTile />
      <ActionTile
        {...HELP_ICON}
        label={t('help.form.title')}
        onPress={() => navigateTo('NewHelpRequest')}
      />
      <ActionTile
        {...FEEDBACK_ICON}
        label={t('feedback.title')}
        onPress={() => navigateTo('Feedback')}
      />
      <ActionTile
        icon="folder-open-outline"
        tone={subjectTones.documents}
        label={t('documents.title')}
        onPress={() => navigateTo('Documents')}
      />
    </ActionTileGrid>
  );
  // Beside "Today", a heading keeps the tops of the two columns level.
  return isCompact ? tiles : <Section title={t('home.quickActions')}>{tiles}</Section>;
}
