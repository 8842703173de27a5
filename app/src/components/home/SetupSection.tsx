import { SETUP_STEPS, type ManagerTasks, type SetupStep } from '@lintel/core/contract/home';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hideSetup, useIsSetupHidden } from '../../services/hidden-setup';
import { navigateTo, type Destination } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { AccountBanners } from '../accounts/AccountBanners';
import { IconTile, type IconTileProps } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { subjectIcons } from '../ui/subject-icons';

const STEP_LINKS: Record<SetupStep, IconTileProps & { destination: Destination }> = {
  resources: { ...subjectIcons.resources, destination: ['Resources'] },
  services: { ...subjectIcons.services, destination: ['ManageServices'] },
  zones: { ...subjectIcons.zones, destination: ['Zones'] },
  documents: {
    ...subjectIcons.documents,
    destination: ['Documents', { folder: 'safety' }],
  },
  members: {
    ...subjectIcons.joinRequests,
    destination: ['Members', { sheet: 'invite' }],
  },
};

/** The steps that set a new building up, until all are complete or the manager hides them. */
export function SetupSection({ completedSteps }: Pick<ManagerTasks, 'completedSteps'>): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const isHidden = useIsSetupHidden(buildingId);
  const completedCount = SETUP_STEPS.filter((step) => completedSteps[step]).length;
  if (isHidden || completedCount === SETUP_STEPS.length) return null;

  return (
    <Section
      title={t('home.setup.title', { completedCount, stepCount: SETUP_STEPS.length })}
      action={{ label: t('home.setup.hide'), onPress: () => hideSetup(buildingId) }}
    >
      <RowGroup>
        {SETUP_STEPS.map((step) => {
          const { destination, ...icon } = STEP_LINKS[step];
          const isComplete = completedSteps[step];
          return (
            <GroupRow
              key={step}
              leading={
                isComplete ? <IconTile icon="checkmark" tone="success" /> : <IconTile {...icon} />
              }
              title={t(`home.setup.steps.${step}.title`)}
              detail={isComplete ? undefined : t(`home.setup.steps.${step}.detail`)}
              trailing={isComplete ? <Pill tone="success" label={t('common.done')} /> : undefined}
              onPress={() => navigateTo(...destination)}
            />
          );
        })}
      </RowGroup>
      {/* Until their address is confirmed, a manager gets no mail about requests. */}
      <AccountBanners />
    </Section>
  );
}
