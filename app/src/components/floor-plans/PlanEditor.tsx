import type { FloorPlan, PlanPoint } from '@lintel/core/contract/floor-plans';
import type { Resource } from '@lintel/core/contract/resources';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinEditing } from '../../hooks/usePinEditing';
import { formatPinLabel, formatPlanFloor } from '../../utils/plan-text';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PinControls } from './PinControls';
import { PlanColumns } from './PlanColumns';
import type { PinDescription } from './PlanPin';
import { PlanViewer } from './PlanViewer';

interface PlanEditorProps {
  plan: FloorPlan;
  /** Those on the plan's floor. */
  resources: Resource[];
}

export function PlanEditor({ plan, resources }: PlanEditorProps): ReactNode {
  const { t } = useTranslation();
  const { pointByResourceId, setPin } = usePinEditing(plan);
  const placedResources = resources.filter(({ id }) => pointByResourceId.has(id));
  const unplacedResources = resources.filter(({ id }) => !pointByResourceId.has(id));
  const [selectedId, setSelectedId] = useState(unplacedResources[0]?.id ?? null);
  const selectedResource = resources.find(({ id }) => id === selectedId);

  const pins = resources.flatMap((resource): PinDescription[] => {
    const { id, name } = resource;
    const point = pointByResourceId.get(id);
    if (!point) return [];
    const position = { x: Math.round(point.x * 100), y: Math.round(point.y * 100) };
    return [
      {
        id,
        point,
        variant: 'placed',
        label: formatPinLabel(resource),
        accessibilityLabel: t('floorPlans.editor.position', { name, ...position }),
        isSelected: id === selectedId,
        onPress: () => setSelectedId(id),
      },
    ];
  });

  /** After a first placement, selects the next unplaced resource, so a floor takes one tap each. */
  function placeSelection(point: PlanPoint): void {
    if (!selectedResource) return;
    setPin(selectedResource.id, point);
    const remainingResources = unplacedResources.filter(({ id }) => id !== selectedId);
    const index = unplacedResources.indexOf(selectedResource);
    const nextResource = remainingResources[index] ?? remainingResources[0];
    if (index !== -1 && nextResource) setSelectedId(nextResource.id);
  }

  function renderResourceChips(title: string, items: Resource[]): ReactNode {
    if (items.length === 0) return null;
    const options = items.map(({ id, name }) => ({ value: id, label: name }));
    return (
      <Section title={title}>
        <ChipGroup label={title} options={options} value={selectedId} onChange={setSelectedId} />
      </Section>
    );
  }

  return (
    <PlanColumns
      renderPlan={(width) => (
        <PlanViewer
          plan={plan}
          floorLabel={formatPlanFloor(plan.floor, resources)}
          width={width}
          pins={pins}
          footer={<Text variant="caption">{t('floorPlans.editor.hint')}</Text>}
          onPressPoint={placeSelection}
          onMovePin={(resourceId, point) => {
            setSelectedId(resourceId);
            setPin(resourceId, point);
          }}
        />
      )}
    >
      {selectedResource && (
        <PinControls
          resource={selectedResource}
          point={pointByResourceId.get(selectedResource.id)}
          onChange={(point) => setPin(selectedResource.id, point)}
          onDone={() => setSelectedId(null)}
        />
      )}
      {renderResourceChips(
        t('floorPlans.editor.notPlaced', { count: unplacedResources.length }),
        unplacedResources,
      )}
      {renderResourceChips(
        t('floorPlans.editor.placed', { count: placedResources.length }),
        placedResources,
      )}
    </PlanColumns>
  );
}
