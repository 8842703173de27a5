import type { FloorPlan } from '@lintel/core/contract/floor-plans';
import type { Resource } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanUpload } from '../../hooks/usePlanUpload';
import { deleteFloorPlan } from '../../services/floor-plans';
import { showToast } from '../../stores/toast';
import { formatPlanFloor, MAX_PLAN_MEGABYTES } from '../../utils/plan-text';
import { ConfirmButton } from '../layout/ConfirmButton';
import { UploadStatus } from '../outbox/UploadStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Stack';
import { subjectIcons } from '../ui/subject-icons';
import { PlanEditor } from './PlanEditor';

interface FloorSetupProps {
  floor: string;
  plan: FloorPlan | undefined;
  /** Those on `floor`. */
  resources: Resource[];
}

function DeletePlanButton({
  plan,
  floorLabel,
}: {
  plan: FloorPlan;
  floorLabel: string;
}): ReactNode {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    await deleteFloorPlan(plan);
    showToast(t('floorPlans.deletion.done'));
  }

  return (
    <ConfirmButton
      isSmall
      variant="dangerOutline"
      icon="trash-outline"
      label={t('floorPlans.deletion.label')}
      confirmation={{
        title: t('floorPlans.deletion.title', { floor: floorLabel }),
        message: t('floorPlans.deletion.message'),
        confirmLabel: t('floorPlans.deletion.label'),
      }}
      onConfirm={confirmDeletion}
    />
  );
}

/** One floor's image and pins. */
export function FloorSetup({ floor, plan, resources }: FloorSetupProps): ReactNode {
  const { t } = useTranslation();
  const { queuedItem, errorMessage, pickImage } = usePlanUpload(floor);
  const floorLabel = formatPlanFloor(floor, resources);
  const uploadProps = { icon: 'cloud-upload-outline', onPress: pickImage } as const;

  return (
    <>
      <Banner tone="danger" text={errorMessage} />
      {queuedItem && (
        <Card>
          <UploadStatus item={queuedItem} />
        </Card>
      )}
      {plan ? (
        <>
          <Row gap="sm" wraps>
            <Button
              isSmall
              variant="outline"
              label={t('floorPlans.image.replace')}
              {...uploadProps}
            />
            <DeletePlanButton plan={plan} floorLabel={floorLabel} />
          </Row>
          <PlanEditor plan={plan} resources={resources} />
        </>
      ) : (
        <EmptyState
          {...subjectIcons.floorPlans}
          title={t('floorPlans.image.none', { floor: floorLabel })}
          message={t('floorPlans.image.hint', { megabytes: MAX_PLAN_MEGABYTES })}
          action={{ label: t('floorPlans.image.upload'), ...uploadProps }}
        />
      )}
    </>
  );
}
