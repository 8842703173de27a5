import type { PlanPoint } from '@lintel/core/contract/floor-plans';
import type { Resource } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { movePoint, type Direction } from '../../utils/plan-pins';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ItemSummary } from '../ui/ItemSummary';
import { Column, Row } from '../ui/Stack';
import { usePhoneAnnouncement } from '../ui/usePhoneAnnouncement';

const CENTER: PlanPoint = { x: 0.5, y: 0.5 };

const ARROWS: { direction: Direction; icon: IconName }[] = [
  { direction: 'left', icon: 'arrow-back' },
  { direction: 'up', icon: 'arrow-up' },
  { direction: 'down', icon: 'arrow-down' },
  { direction: 'right', icon: 'arrow-forward' },
];

interface PinControlsProps {
  resource: Resource;
  /** Undefined for a resource that is not placed. */
  point: PlanPoint | undefined;
  onChange(point: PlanPoint | null): void;
  onDone(): void;
}

/** Places, moves and removes a pin without a pointer. */
export function PinControls({ resource, point, onChange, onDone }: PinControlsProps): ReactNode {
  const { t } = useTranslation();
  const hint = t(point ? 'floorPlans.editor.moveHint' : 'floorPlans.editor.placeHint');
  usePhoneAnnouncement(hint, resource.id);
  return (
    <Card isHighlighted>
      <Column aria-live="polite">
        <ItemSummary
          leading={<ResourceIcon type={resource.type} />}
          title={resource.name}
          detail={hint}
          trailing={<IconButton isPlain icon="close" label={t('common.done')} onPress={onDone} />}
        />
      </Column>
      {/* One button for both actions, so that it keeps the keyboard focus. */}
      <Button
        isSmall
        variant={point ? 'dangerOutline' : 'soft'}
        label={t(point ? 'floorPlans.editor.remove' : 'floorPlans.editor.placeInCenter')}
        onPress={() => onChange(point ? null : CENTER)}
      />
      {point && (
        <Row gap="sm" justify="center">
          {ARROWS.map(({ direction, icon }) => (
            <IconButton
              key={direction}
              icon={icon}
              label={t(`floorPlans.editor.move.${direction}`)}
              onPress={() => onChange(movePoint(point, direction))}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
