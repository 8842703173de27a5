import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

export function NewsIcon(): ReactNode {
  return <IconTile {...subjectIcons.news} />;
}
