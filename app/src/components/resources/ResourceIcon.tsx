import type { ResourceType } from '@lintel/core/contract/resources';
import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

export function ResourceIcon({
  type,
  isMuted,
}: {
  type: ResourceType;
  isMuted?: boolean;
}): ReactNode {
  return (
    <IconTile icon={subjectIcons[type].icon} tone={isMuted ? 'neutral' : subjectIcons[type].tone} />
  );
}
