import type { ReactNode } from 'react';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Column, Row } from '../ui/Stack';

const PANEL_WIDTH = 340;
const MIN_PLAN_WIDTH = 480;

interface PlanColumnsProps {
  renderPlan(width: number): ReactNode;
  /** Beside the plan if there is room, and otherwise below it. */
  children: ReactNode;
}

export function PlanColumns({ renderPlan, children }: PlanColumnsProps): ReactNode {
  const { contentWidth } = useLayout();
  const planWidth = contentWidth - PANEL_WIDTH - spacing.lg;
  if (planWidth < MIN_PLAN_WIDTH) {
    return (
      <Column gap="sm">
        {renderPlan(contentWidth)}
        {children}
      </Column>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      {renderPlan(planWidth)}
      <Column gap="sm" fills>
        {children}
      </Column>
    </Row>
  );
}
