import type { ReactNode } from 'react';
import type { Offset } from '../../utils/plan-geometry';

export interface PlanFrameProps {
  /** Called for a mouse wheel. Returns whether the zoom changed; otherwise the page scrolls. */
  onWheelZoom(factor: number, focus: Offset): boolean;
  children: ReactNode;
}
